import type { CatalogWithoutSingular } from '../catalog';

export const integrity: CatalogWithoutSingular['integrity'] = {
  title: '检查数据',
  intro: {
    title: '检查登记簿',
    description: '应用会修复可以安全修复的问题，其余的会告知您。不会更改任何记录。',
  },
  checks: {
    title: '检查内容',
    database: { title: '数据库', description: '文件完好且可以读取。' },
    numbers: { title: '编号日志', description: '包含每条记录的编号。' },
    search: { title: '搜索', description: '每条记录、名称和归档位置都能搜到。' },
    files: { title: '照片和文件', description: '没有丢失，也没有多余。' },
  },
  start: '开始检查',
  checkAgain: '重新检查',
  running: '正在检查登记簿',
  failed: '检查未能完成。您的记录没有改动，请重试。',
  results: {
    clean: { title: '未发现问题', description: '您的记录、编号和照片一切正常。' },
    repaired: { title: '问题已全部修复', description: '您无需进行任何操作。' },
    unresolved: { title: '发现问题', description: '下方列出了每个问题的处理办法。' },
  },
  unresolved: '需要您处理',
  repaired: '已修复',
  unlistedRecords_other: '另有 {{count, number}} 条记录',
  problems: {
    damagedDatabase: {
      title: '数据库已损坏',
      description: '未检查或更改其他内容。请恢复最近的备份，当前数据会保留。',
    },
    brokenReference: {
      title_other: '{{count, number}} 项数据所属的记录或类别已不存在',
      description: '部分数据可能已丢失。请将登记簿与最近的备份进行比对。',
    },
    conflictingNumber: {
      title_other: '{{count, number}} 个编号与编号日志不符',
      description: '日志显示该编号另有用途。请核对原件，如有错误请为记录重新编号。',
    },
    missingPhoto: {
      title_other: '{{count, number}} 张照片已丢失',
      description: '请重新拍摄公文，或恢复含有该照片的备份。',
    },
    unreadablePhoto: {
      title_other: '{{count, number}} 张照片无法打开',
      description: '请重新拍摄公文，或恢复含有该照片的备份。',
    },
    damagedIndex: { title: '数据库索引曾损坏', description: '已根据您的记录重建。' },
    unloggedNumber: {
      title_other: '编号日志中缺少 {{count, number}} 个编号',
      description: '已补入日志，不会重号。',
    },
    staleSearchText: { title_other: '{{count, number}} 条记录的搜索数据已过时', description: '已更新。' },
    staleSuggestion: {
      title_other: '列表中有 {{count, number}} 个名称或归档位置已过时',
      description: '已根据您的记录重建。',
    },
    missingThumbnail: {
      title_other: '{{count, number}} 张照片缺少缩略图',
      description: '已根据原图重新生成。',
    },
    missingExport: {
      title_other: '{{count, number}} 个导出的文件已丢失',
      description: '已从导出历史中移除，可以重新导出。',
    },
    unreferencedFile: {
      title_other: '{{count, number}} 个文件不属于任何记录',
      description: '已删除以释放空间。',
    },
  },
};

import type { CatalogWithoutSingular } from '../catalog';

export const startup: CatalogWithoutSingular['startup'] = {
  openFailed: {
    title: '无法打开登记簿',
    description: '没有删除任何数据，请重试。如果仍然失败，请先导出数据库文件留底，再从备份恢复。',
    exportDatabase: '导出数据库文件',
    exportFailed: '无法导出数据库文件。请清理空间后重试。',
  },
  crash: { title: '出现问题', description: '已保存的记录完好无损。请重试以返回台账。' },
  technicalDetails: '技术详情：{{details}}',
};

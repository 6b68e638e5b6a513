import type { CatalogWithoutSingular } from '../catalog';

export const ledger: CatalogWithoutSingular['ledger'] = {
  addRecord: { in: '登记收文', out: '登记发文' },
  empty: {
    title: { in: '还没有收文', out: '还没有发文' },
    description: {
      in: '登记来文即自动编号，数据仅保存在本机。',
      out: '发出前先登记，即可获得下一个发文字号。',
    },
  },
  filters: {
    overdueCount: '逾期 {{count, number}}',
    spokenValue: '{{name}}：{{value}}',
    statusCount_other: '{{count, number}} 种状态',
    allStatuses: '全部状态',
    allHandlers: '全部承办人',
    noHandler: '未指定承办人',
    emptyTitle: '没有符合筛选条件的记录',
    emptyDescription: '请更改筛选条件，或清除筛选以查看全部记录。',
    clear: '清除筛选',
  },
  row: {
    organization: { in: '来自{{organization}}', out: '发往{{organization}}' },
    due: '{{date}}到期',
    select: '选择',
  },
  list: { emptyTitle: '这里没有记录', emptyDescription: '目前没有符合此列表条件的记录。' },
  due: {
    title: '今天到期或已逾期',
    emptyTitle: '没有到期的公文',
    emptyDescription: '没有今天到期或已逾期的未办结记录。',
  },
  selection: {
    count_other: '已选 {{count, number}} 条',
    cancel: '取消选择',
    selectAll: '全选',
    selectMonth: '选择整月',
    selectNamedMonth: '选择{{month}}',
    setStatus: '设置状态',
    setLocation: '设置位置',
    printLabels: '打印标签',
    tooMany: '一次最多选择 {{limit, number}} 条记录。请按月选择，或用筛选缩小范围。',
    moveBackTitle_other: '退回 {{count, number}} 条记录？',
    moveBackMessage: '状态将退回一步，改为“{{status}}”。',
    replaceTitle_other: '替换 {{count, number}} 条记录的归档位置？',
    replaceMessage: '新位置为“{{location}}”。原位置会留在各记录的变更历史中。',
    replace: '替换',
    updated_other: '已更新 {{count, number}} 条记录',
    unchanged: '没有记录被更改',
    skippedTitle_other: '已跳过 {{count, number}} 条记录',
  },
};

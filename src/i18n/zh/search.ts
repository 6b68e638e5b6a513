import type { CatalogWithoutSingular } from '../catalog';

export const search: CatalogWithoutSingular['search'] = {
  fieldLabel: '搜索记录',
  placeholder: '标题、编号或名称',
  clear: '清除搜索',
  scope: '搜索范围',
  includeExtended: '包含备注和归档位置',
  recent: '最近的记录',
  matches: '匹配结果',
  matchCount_other: '{{count, number}} 条结果',
  labelRecord: '此标签对应的记录',
  formerNumber: '原编号',
  matchedField: '{{field}}：',
  noMatches: {
    title: '没有匹配结果',
    description: '请检查是否有错字，或减少关键词。',
    searchAll: '搜索全部记录',
    searchExtended: '同时搜索备注和归档位置',
  },
  noRecords: {
    title: '暂无可搜索的记录',
    description: '登记公文后，可在这里按标题、编号、单位或承办人查找。',
  },
  unknownLabel: {
    title: '此标签没有对应的记录',
    description: '其记录已删除，或属于其他登记簿。请搜索标签上印的编号。',
  },
};

import type { CatalogWithoutSingular } from '../catalog';

export const history: CatalogWithoutSingular['history'] = {
  title: '变更历史',
  showAll: '全部变更历史',
  entryCount_other: '{{count, number}} 项',
  explanation: '此记录的全部变更，最新的在前。变更历史不可修改。',
  events: {
    created: '已登记',
    imported: '从表格导入',
    photo_added: '添加第 {{position, number}} 张照片',
    photo_removed: '删除第 {{position, number}} 张照片',
    voided: '已作废',
    reinstated: '撤销作废',
    linked: '关联记录',
    unlinked: '已取消关联',
  },
  fields: {
    photoKind: '第 {{position, number}} 张照片的类型',
    photoCaption: '第 {{position, number}} 张照片的说明',
  },
  changeSentence: '{{label}}由“{{oldText}}”改为“{{newText}}”',
  eventSentence: '{{title}}：{{note}}',
  entryLabel: '{{sentence}}，{{time}}',
};

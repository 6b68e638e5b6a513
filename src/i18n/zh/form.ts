import type { CatalogWithoutSingular } from '../catalog';

export const form: CatalogWithoutSingular['form'] = {
  titles: {
    create: { in: '收文登记', out: '发文登记' },
    edit: { in: '编辑收文', out: '编辑发文' },
    reply: { in: '复文登记', out: '复文登记' },
  },
  sections: {
    dates: { in: '日期', out: '日期' },
    handling: '办理情况',
  },
  placeholders: {
    title: '公文的标题或事由',
    organization: { in: '来自哪个单位', out: '发往哪个单位' },
  },
  number: {
    assignedOnSave: '保存时分配',
    replaces: '将取代 {{registerNo}}，原编号不再使用。',
    keptAfterChange: '除非重新编号，否则编号不变。',
    override: '修改编号',
    overrideTitle: '手动输入编号？',
    overrideMessage: '手动输入可能造成跳号，用过的编号不能再用。适用于已印有编号的公文。',
    useAutomatic: '使用自动编号',
    renumber: '重新编号',
    keepCurrent: '保留当前编号',
  },
  deadlineShortcuts: {
    oneWeek: '1 周',
    twoWeeks: '2 周',
    thirtyDays: '30 天',
    spokenLabel: '办理期限为 {{period}}',
    none: '不设期限',
  },
  duplicate: {
    title: '已登记过',
    message: '“{{title}}”的来文单位和来文字号与此相同，收文日期为 {{date}}。',
    open: '打开 {{registerNo}}',
  },
  saveAndAddAnother: '保存并继续登记',
  saved: { heading: '已保存：{{title}}', announcement: '已保存为 {{registerNo}}' },
  reply: {
    recordTitle: '回复：{{title}}',
    notice: '回复 {{registerNo}}',
    completeTitle: '将 {{registerNo}} 标为已办结？',
    completeMessage: '复文已保存为 {{replyNo}}，并已关联到“{{title}}”。',
    keepOpen: '暂不办结',
    completeFailedTitle: '复文已保存，但收文仍未办结',
  },
  draftRestored: '应用在保存前已关闭。以下是您当时填写的内容。',
  otherFormOpen: {
    title: '还有一份登记未完成',
    description: '请先保存或取消，以免丢失已填写的内容。',
    action: '返回该登记',
  },
};

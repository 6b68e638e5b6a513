import type { CatalogWithoutSingular } from '../catalog';

export const records: CatalogWithoutSingular['records'] = {
  errors: {
    titleRequired: '请填写标题。',
    organizationRequired: { in: '请填写来文单位。', out: '请填写主送单位。' },
    categoryRequired: '请选择类别。',
    invalidDate: '请选择有效的日期。',
    deadlineBeforeReceived: '办理期限不能早于收文日期。请选择更晚的日期。',
    voidReasonRequired: '请填写作废原因。',
    notFound: '此记录已不在登记簿中。请在编号日志中查找其编号。',
    voided: '{{registerNo}} 已作废。撤销作废后才能修改。',
    tooFarBack: '状态每次只能退回一步。请先选择当前状态的上一步。',
    sameDirectionLink: '关联只能建立在收文与发文之间。请各选一条。',
  },
  useSuggestion: '使用{{value}}',
  skipCauses: { voided: '已作废，无法修改。', tooFarBack: '状态每次只能退回一步。' },
};

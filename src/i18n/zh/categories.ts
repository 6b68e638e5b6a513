import type { CatalogWithoutSingular } from '../catalog';

export const categories: CatalogWithoutSingular['categories'] = {
  defaultName: '综合',
  label: '{{code}} · {{name}}',
  inactiveLabel: '{{code}} · {{name}}，已停用',
  title: '类别',
  active: '启用',
  activeHint: '类别代码是编号的一部分，因此以后不能更改。',
  inactive: '已停用',
  inactiveHint: '已有记录仍保留这些类别，新记录不能再选用。',
  add: '添加类别',
  newTitle: '新建类别',
  editTitle: '类别 {{code}}',
  code: '代码',
  codePlaceholder: '例如：XZ',
  name: '名称',
  namePlaceholder: '例如：行政',
  switchHint: '可供新记录选用。已有记录不受影响。',
  added: '已添加 {{code}}',
  saved: '已保存 {{code}}',
  errors: {
    codeTaken: '{{code}} 已是“{{name}}”的代码。请另选一个。',
    invalidCode: '请使用 1 到 {{limit, number}} 个字母（A–Z）或数字。',
    lastActive: '不能停用最后一个启用的类别。请先添加或重新启用其他类别。',
    nameRequired: '请填写名称。',
    notFound: '该类别已不存在。请另选一个。',
  },
};

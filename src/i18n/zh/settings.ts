import type { CatalogWithoutSingular } from '../catalog';

export const settings: CatalogWithoutSingular['settings'] = {
  sections: { register: '登记簿', data: '数据', app: '应用' },
  on: '已开启',
  off: '已关闭',
  defaultHandler: {
    title: '默认承办人',
    label: '承办人',
    description: '新的收文记录默认填入此承办人，每条记录均可单独修改。',
  },
  officeName: { title: '单位名称', label: '名称', description: '印在 PDF 的页首。' },
  feedback: {
    title: '意见反馈',
    textLabel: '您的意见',
    textPlaceholder: '哪些好用？还缺什么？',
    textRequired: '请先填写您的意见。',
    ratingLabel: '评分（选填）',
    rating: '{{rating}} 星，满分 {{maxRating}} 星',
    textWithRating: '{{text}}\n\n评分：{{rating}} / {{maxRating}}',
    send: '发送',
    explanation: '轻点“发送”会将意见保存在本机，再由您选择邮件或通讯应用。本应用不会自行发送任何内容。',
    saved: '意见已保存在本机',
    shareFailed: '意见已保存，但未能分享。请在下方列表中重试。',
    earlierEntries: '以往的意见',
    shareEntry: '分享 {{time}} 的意见',
  },
  about: {
    title: '关于',
    version: '版本 {{version}}',
    localOnly: {
      title: '仅保存在本机',
      description: '无需账号，也不联网。只有您自己分享或另存时，记录、照片和导出的文件才会离开本机。',
    },
    uninstalling: {
      title: '卸载会清除全部数据',
      description: '登记簿不在本机的云备份之内。删除应用即删除登记簿。',
    },
    copies: {
      title: '请在别处留存备份',
      description: '备份文件可以恢复全部数据，请定期保存。也请导出 PDF，作为人人可读的副本。',
    },
    storage: {
      title: '已用空间',
      records: '记录',
      photos: '照片',
      exports: '导出的文件',
      replacedData: '被替换的数据',
      total: '合计',
    },
  },
};

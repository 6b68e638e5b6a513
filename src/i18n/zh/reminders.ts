import type { CatalogWithoutSingular } from '../catalog';

export const reminders: CatalogWithoutSingular['reminders'] = {
  title: '到期提醒',
  heading: '不错过任何办理期限',
  description: '有公文到期或逾期的当天，早上 8 点会收到一条通知。',
  privacy: '提醒只显示数量，不显示标题或名称。提醒由本机生成，无需联网。',
  example: '示例',
  next: '下次提醒：{{date}}',
  nothingDue_other: '未来 {{count, number}} 天没有到期的公文。',
  horizon_other: '每次打开应用或保存更改时，都会安排未来 {{count, number}} 天的提醒。',
  blocked: {
    status: '未获允许',
    title: '通知未开启',
    message: '请在系统设置中允许本应用发送通知。返回后即开始提醒。',
  },
  scheduleFailed: '无法安排提醒，您可能收不到通知。请重试。',
  notification: {
    due_other: '{{count, number}} 份公文今天到期',
    overdue_other: '{{count, number}} 份公文已逾期',
    openList: '轻点查看列表',
  },
};

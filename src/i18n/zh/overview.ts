import type { CatalogWithoutSingular } from '../catalog';

export const overview: CatalogWithoutSingular['overview'] = {
  title: '概览',
  dueSoon: '{{dayCount, number}} 天内到期',
  open: '未办结',
  openList: '未办结的收文',
  figure: '{{name}}：{{count, number}}',
  byHandler: '各承办人未办结',
  openCount_other: '未办结 {{count, number}}',
  overdueCount_other: '逾期 {{count, number}}',
  showMoreHandlers: '显示更多承办人',
  nothingOpen: '没有待办或办理中的收文。',
  month: '{{month}}：收文 {{incomingCount, number}} 件，发文 {{outgoingCount, number}} 件',
  perMonth: '每月收发文数量',
};

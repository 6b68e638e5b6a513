export const overview = {
  title: 'Overview',
  dueSoon: 'Due in {{dayCount, number}} days',
  open: 'Open',
  openList: 'Open incoming',
  figure: '{{name}}: {{count, number}}',
  byHandler: 'Open by handler',
  openCount: '{{count, number}} open',
  overdueCount: '{{count, number}} overdue',
  showMoreHandlers: 'Show more handlers',
  nothingOpen: 'No incoming record is pending or in progress.',
  month: '{{month}}: {{incomingCount, number}} incoming, {{outgoingCount, number}} outgoing',
  perMonth: 'Documents per month',
} as const;

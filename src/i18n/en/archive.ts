export const archive = {
  title: 'Archive locations',
  browse: 'Browse by archive location',
  emptyTitle: 'No archive locations yet',
  emptyDescription:
    'Touch and hold a record in the Ledger, select the others in its box, and choose Set location.',
  boxList: {
    action: 'Create box list PDF',
    title: 'Box list, {{location}}',
    organization: 'Sender or recipient',
    empty: 'This location holds no records. Choose another one.',
    tooMany:
      'This location holds {{recordCount, number}} records, and one PDF holds up to {{limit, number}}. Export a spreadsheet instead and filter it by location.',
  },
} as const;

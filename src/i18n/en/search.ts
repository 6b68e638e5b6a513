export const search = {
  fieldLabel: 'Search records',
  placeholder: 'Title, number or name',
  clear: 'Clear search',
  scope: 'Search in',
  includeExtended: 'Include notes and locations',
  recent: 'Recent records',
  matches: 'Matches',
  matchCount_one: '{{count, number}} match',
  matchCount_other: '{{count, number}} matches',
  labelRecord: 'Record on this label',
  formerNumber: 'Former number',
  matchedField: '{{field}}: ',
  noMatches: {
    title: 'No matches',
    description: 'Check the spelling, or try fewer words.',
    searchAll: 'Search all records',
    searchExtended: 'Search notes and locations too',
  },
  noRecords: {
    title: 'Nothing to search yet',
    description: 'Once you register documents, find them here by title, number, organization or handler.',
  },
  unknownLabel: {
    title: 'No record for this label',
    description:
      'Its record was deleted, or belongs to another register. Search for the number printed on it.',
  },
} as const;

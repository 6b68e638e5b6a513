export const history = {
  title: 'History',
  showAll: 'Full history',
  entryCount_one: '{{count, number}} entry',
  entryCount_other: '{{count, number}} entries',
  explanation: 'Every change to this record, newest first. History cannot be edited.',
  events: {
    created: 'Registered',
    imported: 'Imported from a spreadsheet',
    photo_added: 'Photo {{position, number}} added',
    photo_removed: 'Photo {{position, number}} removed',
    voided: 'Voided',
    reinstated: 'Reinstated',
    linked: 'Record linked',
    unlinked: 'Record unlinked',
  },
  fields: {
    photoKind: 'Kind of photo {{position, number}}',
    photoCaption: 'Caption of photo {{position, number}}',
  },
  changeSentence: '{{label}} changed from “{{oldText}}” to “{{newText}}”',
  eventSentence: '{{title}}: {{note}}',
  entryLabel: '{{sentence}}, {{time}}',
} as const;

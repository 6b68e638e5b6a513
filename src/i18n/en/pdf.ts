export const pdf = {
  created: 'Created {{time}}',
  pageNumber: 'Page {{pageNumber, number}} of {{pageCount, number}}',
  continuedRow: 'Continued from the previous page',
  voidRemark: 'Voided. Reason: {{reason}}',
  photoMissing: 'Photo missing',
  ledger: {
    headings: {
      in: 'Register of incoming documents',
      out: 'Register of outgoing documents',
      both: 'Register of incoming and outgoing documents',
    },
    period: 'Period',
    records: 'Records',
    recordsWithVoided: '{{recordCount, number}}, of which {{voidedCount, number}} voided',
    signatures: { preparedBy: 'Prepared by', checkedBy: 'Checked by', date: 'Place and date' },
    seeBelow: 'See below',
  },
  record: {
    title: 'Record {{registerNo}}',
    directions: { in: 'Incoming document', out: 'Outgoing document' },
    details: 'Details',
    field: 'Field',
    value: 'Value',
    statusChanged: 'Status last changed',
    time: 'Time',
    event: 'Event',
    photoHeading: 'Photo {{photoNumber, number}} of {{photoCount, number}}: {{kind}}',
  },
  labels: {
    titleForOne: 'Label {{registerNo}}',
    titleForMany: 'Labels from {{registerNo}}',
  },
  errors: {
    tooManyRecords: 'A PDF holds up to {{limit, number}} records. Narrow the date range.',
    tooManyPhotos:
      'The photo appendix holds up to {{limit, number}} photos. Narrow the date range or turn the appendix off.',
    tooManyLabels: 'One file holds up to {{limit, number}} labels. Select fewer records.',
    tooManyPages: 'This PDF would have more than {{limit, number}} pages. Export fewer records at a time.',
    tooLarge:
      'This PDF would be too large for the phone to create. Export fewer records or photos at a time.',
    timeout:
      'The phone took too long to create the PDF, so nothing was saved. Try again, or export fewer records.',
  },
} as const;

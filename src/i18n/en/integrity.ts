export const integrity = {
  title: 'Check data',
  intro: {
    title: 'Check your register',
    description: 'The app repairs what is safe to repair and tells you about the rest. No record is changed.',
  },
  checks: {
    title: 'What is checked',
    database: { title: 'Database', description: 'The file is intact and readable.' },
    numbers: { title: 'Number log', description: 'Every record’s number is in it.' },
    search: { title: 'Search', description: 'Every record, name and archive location can be found.' },
    files: { title: 'Photos and files', description: 'None is missing or left over.' },
  },
  start: 'Start check',
  checkAgain: 'Check again',
  running: 'Checking your register',
  failed: 'The check could not finish. Your records are unchanged. Try again.',
  results: {
    clean: { title: 'No problems found', description: 'Your records, numbers and photos are in order.' },
    repaired: { title: 'All problems repaired', description: 'You do not need to do anything.' },
    unresolved: { title: 'Problems found', description: 'Each one below says what to do.' },
  },
  unresolved: 'Needs your attention',
  repaired: 'Repaired',
  unlistedRecords_one: 'And {{count, number}} more record',
  unlistedRecords_other: 'And {{count, number}} more records',
  problems: {
    damagedDatabase: {
      title: 'The database is damaged',
      description:
        'Nothing else was checked or changed. Restore your latest backup; the current data is kept.',
    },
    brokenReference: {
      title_one: '{{count, number}} item belongs to a missing record or category',
      title_other: '{{count, number}} items belong to a missing record or category',
      description: 'Some data may be lost. Compare the register with your latest backup.',
    },
    conflictingNumber: {
      title_one: '{{count, number}} number disagrees with the number log',
      title_other: '{{count, number}} numbers disagree with the number log',
      description:
        'The log shows a different use of the number. Check the document, and renumber the record if it is wrong.',
    },
    missingPhoto: {
      title_one: '{{count, number}} photo is missing',
      title_other: '{{count, number}} photos are missing',
      description: 'Photograph the document again, or restore a backup that has the photo.',
    },
    unreadablePhoto: {
      title_one: '{{count, number}} photo cannot be opened',
      title_other: '{{count, number}} photos cannot be opened',
      description: 'Photograph the document again, or restore a backup that has the photo.',
    },
    damagedIndex: { title: 'A database index was damaged', description: 'Rebuilt from your records.' },
    unloggedNumber: {
      title_one: '{{count, number}} number was missing from the number log',
      title_other: '{{count, number}} numbers were missing from the number log',
      description: 'Added to the log, so no number is issued twice.',
    },
    staleSearchText: {
      title_one: 'Search was out of date for {{count, number}} record',
      title_other: 'Search was out of date for {{count, number}} records',
      description: 'Brought up to date.',
    },
    staleSuggestion: {
      title_one: '{{count, number}} name or archive location was out of date in the lists',
      title_other: '{{count, number}} names or archive locations were out of date in the lists',
      description: 'Rebuilt from your records.',
    },
    missingThumbnail: {
      title_one: '{{count, number}} photo had no thumbnail',
      title_other: '{{count, number}} photos had no thumbnail',
      description: 'Made again from the full photo.',
    },
    missingExport: {
      title_one: '{{count, number}} exported file was missing',
      title_other: '{{count, number}} exported files were missing',
      description: 'Removed from the export history. You can export again.',
    },
    unreferencedFile: {
      title_one: '{{count, number}} file belonged to no record',
      title_other: '{{count, number}} files belonged to no record',
      description: 'Deleted to free space.',
    },
  },
} as const;

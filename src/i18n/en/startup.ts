export const startup = {
  openFailed: {
    title: 'The register could not be opened',
    description:
      'Nothing was deleted. Try again. If it keeps failing, export the database file to keep a copy, then restore a backup.',
    exportDatabase: 'Export database file',
    exportFailed: 'The database file could not be exported. Free some space and try again.',
  },
  crash: {
    title: 'Something went wrong',
    description: 'Your saved records are safe. Try again to return to the Ledger.',
  },
  technicalDetails: 'Technical details: {{details}}',
} as const;

export const settings = {
  sections: { register: 'Register', data: 'Data', app: 'App' },
  on: 'On',
  off: 'Off',
  defaultHandler: {
    title: 'Default handler',
    label: 'Handler',
    description: 'New incoming records start with this handler. You can change it on each record.',
  },
  officeName: {
    title: 'Office name',
    label: 'Name',
    description: 'Printed at the top of your PDFs.',
  },
  feedback: {
    title: 'Feedback',
    textLabel: 'Your feedback',
    textPlaceholder: 'What works well, and what is missing?',
    textRequired: 'Write your feedback first.',
    ratingLabel: 'Rating (optional)',
    rating: '{{rating}} of {{maxRating}} stars',
    textWithRating: '{{text}}\n\nRating: {{rating}} of {{maxRating}}',
    send: 'Send',
    explanation:
      'Send saves your feedback here and lets you choose a mail or messaging app. This app sends nothing by itself.',
    saved: 'Feedback saved on this phone',
    shareFailed: 'Your feedback is saved, but it could not be shared. Try again from the list below.',
    earlierEntries: 'Earlier feedback',
    shareEntry: 'Share feedback from {{time}}',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    localOnly: {
      title: 'Stored on this phone only',
      description:
        'There is no account and no network access. Records, photos and exports leave this phone only when you share or save them yourself.',
    },
    uninstalling: {
      title: 'Uninstalling removes everything',
      description: 'Your register is not part of this phone’s cloud backup. Deleting the app deletes it.',
    },
    copies: {
      title: 'Keep a backup elsewhere',
      description:
        'A backup file restores everything, so save one regularly. Export PDFs as well, as a copy that anyone can read.',
    },
    storage: {
      title: 'Storage used',
      records: 'Records',
      photos: 'Photos',
      exports: 'Exported files',
      replacedData: 'Data replaced by a restore',
      total: 'Total',
    },
  },
} as const;

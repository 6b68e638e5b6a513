export const categories = {
  defaultName: 'General',
  label: '{{code}} · {{name}}',
  errors: {
    codeTaken: '{{code}} is already the code of “{{name}}”. Choose another code.',
    invalidCode: 'Use 1 to {{limit, number}} letters A–Z or digits.',
    lastActive: 'New records need a category. Add or reactivate another one first.',
    nameRequired: 'Enter a name.',
    notFound: 'That category no longer exists. Choose another one.',
  },
} as const;

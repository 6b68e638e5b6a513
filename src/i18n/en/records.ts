export const records = {
  errors: {
    titleRequired: 'Enter a title.',
    organizationRequired: { in: 'Enter the sender.', out: 'Enter the recipient.' },
    categoryRequired: 'Choose a category.',
    invalidDate: 'Choose a valid date.',
    deadlineBeforeReceived: 'The deadline cannot be before the received date. Choose a later date.',
    voidReasonRequired: 'Enter the reason for voiding this record.',
    notFound: 'This record is no longer in the register. Look for its number in the number log.',
    voided: '{{registerNo}} is voided. Reinstate it to change it.',
    tooFarBack: 'A status moves back one step at a time. Choose the step before the current one first.',
    sameDirectionLink: 'A link joins one incoming and one outgoing record. Choose one of each.',
  },
  useSuggestion: 'Use {{value}}',
  skipCauses: {
    voided: 'It is voided, so it cannot be changed.',
    tooFarBack: 'Its status can only move back one step at a time.',
  },
} as const;

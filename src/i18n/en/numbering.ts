export const numbering = {
  sequence: { allCategories: 'All categories', allYears: 'All years' },
  warnings: {
    farAhead: {
      title_one: 'Skip {{count, number}} number?',
      title_other: 'Skip {{count, number}} numbers?',
      message: 'The next number is {{nextNo}}. If you use {{registerNo}}, numbering continues from there.',
      confirm: 'Use this number',
    },
    unexpectedYear: {
      title: 'Start numbering for {{year}}?',
      message:
        'This would be the first number of its sequence in {{year}}, but it is now {{currentYear}}. Check the year before you go on.',
      confirm: 'Use {{year}}',
    },
  },
  errors: {
    invalidNextSerial: 'Enter a whole number from 1 to {{limit, number}}.',
    invalidNumber: 'A number needs 1 to {{limit, number}} characters.',
    invalidPadding: 'Choose from {{min}} to {{max}} digits.',
    invalidSeparator: 'Use one character at most, and no brace.',
    numberRequired: 'Enter a number.',
    serialMissing: 'Add {{token}}, so that every number is different.',
    serialRepeated: 'Use {{token}} only once.',
    unknownToken: '{{token}} is not a known part. Remove it, and tap a part below instead.',
    taken: {
      assigned: 'Number already used by {{title}}',
      deleted: '{{registerNo}} belonged to a deleted record. A number is never used twice.',
      renumbered:
        '{{registerNo}} belonged to a record that was renumbered to {{replacementNo}}. A number is never used twice.',
      lost: '{{registerNo}} belonged to a record that was lost in a restore. A number is never used twice.',
      repeated: '{{registerNo}} is given to more than one record.',
    },
  },
} as const;

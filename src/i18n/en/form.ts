export const form = {
  titles: {
    create: { in: 'New incoming', out: 'New outgoing' },
    edit: { in: 'Edit incoming', out: 'Edit outgoing' },
    reply: { in: 'New reply', out: 'New reply' },
  },
  sections: { dates: { in: 'Dates', out: 'Date' }, handling: 'Handling' },
  placeholders: {
    title: 'What the document is about',
    organization: { in: 'Who it is from', out: 'Who it is for' },
  },
  number: {
    assignedOnSave: 'Assigned when you save',
    replaces: 'It replaces {{registerNo}}, which is never used again.',
    keptAfterChange: 'The number stays the same unless you renumber.',
    override: 'Change number',
    overrideTitle: 'Type the number yourself?',
    overrideMessage:
      'A typed number can leave a gap in the sequence, and one that was ever used is refused. Use it for a document that already carries its number.',
    useAutomatic: 'Use automatic number',
    renumber: 'Renumber',
    keepCurrent: 'Keep current number',
  },
  deadlineShortcuts: {
    oneWeek: '1 week',
    twoWeeks: '2 weeks',
    thirtyDays: '30 days',
    spokenLabel: 'Deadline in {{period}}',
    none: 'No deadline',
  },
  duplicate: {
    title: 'Already registered',
    message: '“{{title}}” has the same sender and sender’s number. It was received on {{date}}.',
    open: 'Open {{registerNo}}',
  },
  saveAndAddAnother: 'Save and add another',
  saved: {
    heading: 'Saved: {{title}}',
    announcement: 'Saved as {{registerNo}}',
  },
  reply: {
    recordTitle: 'Re: {{title}}',
    notice: 'Reply to {{registerNo}}',
    completeTitle: 'Mark {{registerNo}} completed?',
    completeMessage: 'Your reply is saved as {{replyNo}} and linked to “{{title}}”.',
    keepOpen: 'Keep open',
    completeFailedTitle: 'Your reply is saved, but the incoming record is still open',
  },
  draftRestored: 'The app closed before this was saved. Here is what you had entered.',
  otherFormOpen: {
    title: 'Another form is still open',
    description: 'Save or cancel it first, so that nothing you entered there is lost.',
    action: 'Back to that form',
  },
} as const;

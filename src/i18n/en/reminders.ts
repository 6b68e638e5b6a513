export const reminders = {
  title: 'Deadline reminders',
  heading: 'Never miss a deadline',
  description: 'Get one notification at 8 in the morning on days when a document is due or overdue.',
  privacy:
    'A reminder shows counts only, never a title or a name. This phone prepares it without the internet.',
  example: 'Example',
  next: 'Next reminder: {{date}}',
  nothingDue_one: 'Nothing is due in the next {{count, number}} day.',
  nothingDue_other: 'Nothing is due in the next {{count, number}} days.',
  horizon_one:
    'Reminders are planned {{count, number}} day ahead each time you open the app or save a change.',
  horizon_other:
    'Reminders are planned {{count, number}} days ahead each time you open the app or save a change.',
  blocked: {
    status: 'Blocked',
    title: 'Notifications are off',
    message: 'Allow notifications for this app in Settings. Reminders start when you come back.',
  },
  scheduleFailed: 'The reminders could not be planned, so you may not get one. Try again.',
  notification: {
    due_one: '{{count, number}} document is due today',
    due_other: '{{count, number}} documents are due today',
    overdue_one: '{{count, number}} document is overdue',
    overdue_other: '{{count, number}} documents are overdue',
    openList: 'Tap to see the list',
  },
} as const;

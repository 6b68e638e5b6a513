import { classifyStatusChange, isOverdue, needsArchivePrompt } from './statusRules';

test.each([
  ['pending', 'pending', 'unchanged'],
  ['pending', 'in_progress', 'forward'],
  ['pending', 'archived', 'forward'],
  ['archived', 'completed', 'back'],
  ['completed', 'pending', 'refused'],
] as const)('classifies the change from %s to %s as %s', (from, to, expectedKind) => {
  expect(classifyStatusChange(from, to)).toBe(expectedKind);
});

test.each([
  ['archived', ' ', true],
  ['archived', 'Box 4', false],
  ['completed', '', false],
] as const)(
  'for status %s and location "%s" the archive prompt is %s',
  (status, archiveLocation, expected) => {
    expect(needsArchivePrompt({ status, archiveLocation })).toBe(expected);
  },
);

describe('isOverdue', () => {
  const today = '2026-03-18';
  const overdueRecord = { deadline: '2026-03-17', status: 'in_progress', voidReason: null } as const;

  test('holds for an open record whose deadline was yesterday', () => {
    expect(isOverdue(overdueRecord, today)).toBe(true);
  });

  test.each([
    ['due today', { deadline: today }],
    ['without a deadline', { deadline: null }],
    ['that is completed', { status: 'completed' }],
    ['that is voided', { voidReason: 'Entered twice' }],
  ] as const)('does not hold for a record %s', (_description, overrides) => {
    expect(isOverdue({ ...overdueRecord, ...overrides }, today)).toBe(false);
  });
});

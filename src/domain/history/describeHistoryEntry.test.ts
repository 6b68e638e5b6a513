import { createLocalization } from '../../i18n/localization';
import type { Direction } from '../records/record';
import type { HistoryEntry } from '../records/recordHistory';
import { describeHistoryEntry } from './describeHistoryEntry';

const localization = createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' });

function getSentence(overrides: Partial<HistoryEntry>, direction: Direction = 'in') {
  const entry: HistoryEntry = {
    id: 1,
    recordId: 'record',
    occurredAt: '2026-03-18T09:41:00.000Z',
    kind: 'field_changed',
    field: null,
    oldValue: null,
    newValue: null,
    photoPosition: null,
    ...overrides,
  };
  return describeHistoryEntry(localization, entry, direction).sentence;
}

test('a status change uses the names of the statuses', () => {
  expect(getSentence({ field: 'status', oldValue: 'pending', newValue: 'in_progress' })).toBe(
    'Status changed from “Pending” to “In progress”',
  );
});

test('a date is formatted', () => {
  expect(getSentence({ field: 'deadline', oldValue: '2026-03-31', newValue: '2026-04-01' })).toBe(
    'Deadline changed from “31 Mar 2026” to “1 Apr 2026”',
  );
});

test('an absent value reads as not set', () => {
  expect(getSentence({ field: 'handler', newValue: 'A. Chen' })).toBe(
    'Handler changed from “Not set” to “A. Chen”',
  );
});

test('a field has the label of the record’s direction', () => {
  expect(getSentence({ field: 'organization', oldValue: 'A', newValue: 'B' }, 'out')).toBe(
    'Recipient changed from “A” to “B”',
  );
});

test('a value that looks like a placeholder stays text', () => {
  expect(getSentence({ field: 'title', oldValue: '{{newText}}', newValue: '$t(common.save)' })).toBe(
    'Title changed from “{{newText}}” to “$t(common.save)”',
  );
});

test('a change of photo kind uses the names of the kinds', () => {
  expect(
    getSentence({ field: 'photoKind', oldValue: 'other', newValue: 'archive_proof', photoPosition: 2 }),
  ).toBe('Kind of photo 2 changed from “Other” to “Archive proof”');
});

test.each<[Partial<HistoryEntry>, string]>([
  [{ kind: 'photo_added' }, 'Photo 3 added'],
  [{ kind: 'photo_removed', oldValue: 'Envelope' }, 'Photo 3 removed: Envelope'],
  [{ field: 'photoCaption', oldValue: 'A', newValue: 'B' }, 'Caption of photo 3 changed from “A” to “B”'],
])('the entry %j names its photo', (overrides, expectedSentence) => {
  expect(getSentence({ ...overrides, photoPosition: 3 })).toBe(expectedSentence);
});

test('voiding gives its reason', () => {
  expect(getSentence({ kind: 'voided', newValue: 'Entered twice' })).toBe('Voided: Entered twice');
});

test('reinstating does not repeat the reason for voiding', () => {
  expect(getSentence({ kind: 'reinstated', oldValue: 'Entered twice' })).toBe('Reinstated');
});

test('unlinking names the other record', () => {
  expect(getSentence({ kind: 'unlinked', oldValue: 'OUT-2026-GEN-0001' })).toBe(
    'Record unlinked: OUT-2026-GEN-0001',
  );
});

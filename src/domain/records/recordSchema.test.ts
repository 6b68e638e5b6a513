import { buildIncomingRecordInput } from '../../../tests/support/recordBuilders';
import { createLocalization } from '../../i18n/localization';
import { RECORD_LIMITS, type RecordInput } from './record';
import { createRecordSchema } from './recordSchema';

const schema = createRecordSchema(createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' }).t);

function parseRecord(overrides: Partial<RecordInput>) {
  return schema.safeParse(buildIncomingRecordInput({ categoryId: 'category', ...overrides }));
}

function getErrorsByField(overrides: Partial<RecordInput>) {
  const issues = parseRecord(overrides).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

const LIMITED_FIELDS = [
  ['title', 'in'],
  ['organization', 'in'],
  ['externalDocNo', 'in'],
  ['handler', 'in'],
  ['signer', 'out'],
  ['archiveLocation', 'in'],
  ['notes', 'in'],
] as const;

test.each(LIMITED_FIELDS)('accepts as many emoji in %s as its limit', (field, direction) => {
  expect(getErrorsByField({ direction, [field]: '📎'.repeat(RECORD_LIMITS[field]) })).toEqual({});
});

test.each(LIMITED_FIELDS)('refuses one character past the limit of %s', (field, direction) => {
  const errors = getErrorsByField({ direction, [field]: 'a'.repeat(RECORD_LIMITS[field] + 1) });

  expect(errors).toEqual({ [field]: expect.stringContaining('Use at most') });
});

test('trims surrounding whitespace', () => {
  expect(parseRecord({ title: '  Lease \n' }).data?.title).toBe('Lease');
});

test.each(['title', 'organization'])('refuses a %s that has only invisible characters', (field) => {
  expect(getErrorsByField({ [field]: '\u200b \u200e' })).toEqual({
    [field]: expect.stringMatching(/^Enter/),
  });
});

test('reports every invalid field at once', () => {
  expect(getErrorsByField({ title: ' ', organization: ' ', deadline: '2026-03-01' })).toEqual({
    title: 'Enter a title.',
    organization: 'Enter the sender.',
    deadline: 'The deadline cannot be before the received date. Choose a later date.',
  });
});

test('calls the organization of an outgoing record its recipient', () => {
  expect(getErrorsByField({ direction: 'out', organization: '' })).toEqual({
    organization: 'Enter the recipient.',
  });
});

test('accepts a deadline on the received date', () => {
  expect(getErrorsByField({ documentDate: '2026-03-02', deadline: '2026-03-02' })).toEqual({});
});

test.each(['', '2026-02-29', '2026-13-01', '02/03/2026'])('refuses the date "%s"', (documentDate) => {
  expect(getErrorsByField({ documentDate })).toEqual({ documentDate: 'Choose a valid date.' });
});

test('empties the incoming fields of an outgoing record', () => {
  const result = parseRecord({ direction: 'out', handler: 'J. Rivera', deadline: '2026-01-01' });

  expect(result.data).toMatchObject({ handler: '', deadline: null });
});

import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { listTitles } from '../../../tests/support/register/registerReads';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { updateRecord } from '../records/updateRecord';
import { MAX_QUERY_LENGTH, parseSearchWords } from './searchQuery';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createIncomingRecord(services, { title: 'Unrelated letter 100 a-b' });
});

function searchTitles(query: string, { isExtended = false } = {}) {
  return listTitles(services, { search: { words: parseSearchWords(query), isExtended } });
}

test.each(['', 'a', ' é ', 'e\u0301', '🎉'])(
  'does not search for %j, which is one character or fewer',
  (query) => {
    expect(parseSearchWords(query)).toEqual([]);
  },
);

test.each([
  ['case in other scripts', 'договор', 'Договор аренды'],
  ['accents', 'quyet dinh', 'Quyết định'],
  ['text without spaces', '预算', '关于年度预算的通知'],
  ['an accented query', 'ÉCOLE', 'Ecole primaire'],
])('field case, %s: %j finds %j', async (_kind, query, title) => {
  await createIncomingRecord(services, { title });

  expect(await searchTitles(query)).toEqual([title]);
});

test.each(['100%', 'a_b', 'a*b', 'a?b', '[a]', '[^x]', "a'b", 'a\\b'])(
  'takes every character of %j literally',
  async (query) => {
    await createIncomingRecord(services, { title: `Code ${query}` });

    expect(await searchTitles(query)).toEqual([`Code ${query}`]);
  },
);

test.each(['organization', 'externalDocNo', 'handler'] as const)(
  'searches the %s of an incoming record',
  async (field) => {
    await createIncomingRecord(services, { title: 'Expected', [field]: 'Zeppelin' });

    expect(await searchTitles('zeppel')).toEqual(['Expected']);
  },
);

test('searches the signer of an outgoing record', async () => {
  await createOutgoingRecord(services, { title: 'Expected', signer: 'L. Moreau' });

  expect(await searchTitles('moreau')).toEqual(['Expected']);
});

test('requires every word, in any field and order', async () => {
  await createIncomingRecord(services, { title: 'Water levy', handler: 'J. Rivera' });
  await createIncomingRecord(services, { title: 'Water test', handler: 'A. Chen' });

  expect(await searchTitles('rivera water')).toEqual(['Water levy']);
});

test('finds a renumbered record by its former number', async () => {
  const record = await createIncomingRecord(services, { title: 'Renumbered' });
  await updateRecord(services, {
    recordId: record.id,
    input: { documentDate: '2025-12-30' },
    numberChange: { kind: 'renumber' },
  });

  expect(await searchTitles(record.registerNo)).toEqual(['Renumbered']);
});

test.each(['notes', 'archiveLocation'] as const)('searches the %s only when extended', async (field) => {
  await createIncomingRecord(services, { title: 'Expected', [field]: 'Zeppelin' });

  expect(await searchTitles('zeppelin')).toEqual([]);
  expect(await searchTitles('zeppelin', { isExtended: true })).toEqual(['Expected']);
});

test('accepts the longest query, made of distinct words', async () => {
  const words = Array.from({ length: MAX_QUERY_LENGTH / 2 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  );

  expect(await searchTitles(words.join(' '), { isExtended: true })).toEqual([]);
});

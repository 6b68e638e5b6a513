import { CATALOGS } from '../../i18n/localization';
import { HEADER_WORDINGS, type HeaderMeaning } from './headerWordings';
import { getWordingKey, indexWordings, listWords } from './wordings';

export interface HeaderMatch {
  meaning: HeaderMeaning;
  /** False when the header only contains a known wording, as "Subject of the request" does. */
  isExact: boolean;
}

/** The headers of the app's own exports, in each of its languages. */
const EXPORT_WORDINGS = Object.values(CATALOGS).map(({ common, spreadsheets: { columns } }) => ({
  direction: columns.direction,
  plainNumber: columns.registerNo,
  date: columns.documentDate,
  organization: columns.organization,
  categoryName: columns.categoryName,
  importProblem: columns.importProblem,
  ownNumber: common.fields.registerNo.in,
  outgoingNumber: common.fields.registerNo.out,
  receivedDate: common.fields.documentDate.in,
  issueDate: common.fields.documentDate.out,
  sender: common.fields.organization.in,
  recipient: common.fields.organization.out,
  senderNumber: common.fields.externalDocNo,
  letterDate: common.fields.letterDate,
  title: common.fields.title,
  category: common.fields.category,
  handler: common.fields.handler,
  deadline: common.fields.deadline,
  signer: common.fields.signer,
  status: common.fields.status,
  archiveLocation: common.fields.archiveLocation,
  notes: common.fields.notes,
  voided: common.voided,
  voidReason: common.fields.voidReason,
}));

const MEANING_BY_KEY = indexWordings<HeaderMeaning>([HEADER_WORDINGS, ...EXPORT_WORDINGS]);

/** "Phone number" and "Date closed" show why the other meanings need the whole header. */
const PARTIAL_MEANINGS: readonly HeaderMeaning[] = [
  'ownNumber',
  'receivedDate',
  'deadline',
  'sender',
  'recipient',
  'organization',
  'title',
  'description',
  'handler',
  'status',
  'notes',
];

/** Longest first, so that the most specific wording wins. Short words such as "to" prove nothing. */
const PARTIAL_WORDINGS = [...MEANING_BY_KEY]
  .filter(([key, meaning]) => PARTIAL_MEANINGS.includes(meaning) && !/^[a-z]{1,4}$/.test(key))
  .sort(([leftKey], [rightKey]) => rightKey.length - leftKey.length)
  .map(([key, meaning]) => ({ words: key.split(' '), meaning }));

const HEADER_LENGTH_LIMIT = 100;

function containsWord(headerWords: string[], word: string): boolean {
  const isChinese = /^[\u4e00-\u9fff]/.test(word);
  return headerWords.some((headerWord) => (isChinese ? headerWord.includes(word) : headerWord === word));
}

export function matchHeader(header: string): HeaderMatch | null {
  if (header === '' || header.length > HEADER_LENGTH_LIMIT) return null;
  // The parts of "Sender / 来文单位" and of "Received (dd/mm/yyyy)" are tried after the whole.
  const candidates = [header, ...header.split(/[/|(（[\n]|(?<=[a-z.]) ?(?=[\u4e00-\u9fff])/i)];
  const meaning = candidates.map((text) => MEANING_BY_KEY.get(getWordingKey(text))).find(Boolean);
  if (meaning) return { meaning, isExact: true };

  const headerWords = listWords(header);
  const wording = PARTIAL_WORDINGS.find(({ words }) =>
    words.every((word) => containsWord(headerWords, word)),
  );
  return wording ? { meaning: wording.meaning, isExact: false } : null;
}

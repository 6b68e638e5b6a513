/** WHATWG encoding names, in the order that the user chooses from. Each has a catalogue label. */
export const TEXT_ENCODINGS = [
  'windows-1252',
  'gb18030',
  'macintosh',
  'big5',
  'utf-8',
  'shift_jis',
  'euc-jp',
  'euc-kr',
  'windows-1250',
  'iso-8859-2',
  'windows-1251',
  'koi8-r',
  'windows-1253',
  'iso-8859-7',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'utf-16le',
  'utf-16be',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const SEPARATORS = { comma: ',', semicolon: ';', tab: '\t', bar: '|' } as const;

export type SeparatorName = keyof typeof SEPARATORS;

export const SEPARATOR_NAMES = Object.keys(SEPARATORS) as SeparatorName[];

/** How the bytes of a text file become cells. */
export interface TextFormat {
  encoding: TextEncoding;
  separatorName: SeparatorName;
}

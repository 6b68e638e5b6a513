import { TextDecoder } from '@exodus/bytes/encoding.js';

import { DomainError } from '../errors/domainError';
import { TEXT_ENCODINGS, type TextEncoding } from './textFormat';

export interface EncodingChoice {
  encoding: TextEncoding;
  /** The first cells that are not ASCII, as this encoding reads them. */
  sampleText: string;
}

/** Only the user can name a legacy encoding: detectors misread short files, even at full confidence. */
export class UnknownEncodingError extends Error {
  constructor(readonly choices: EncodingChoice[]) {
    super('The file is not valid Unicode, and chosenFormat.encoding is not set');
  }
}

/** A decoder puts it where the bytes are invalid in its encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
const VALID_NON_ASCII_LETTER = /(?![a-z])\p{L}/iu;
const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_CELL_COUNT = 4;
const SAMPLE_CELL_LENGTH = 24;

/** Starts at the first word that is not ASCII, because only such words tell the encodings apart. */
function findCellExcerpt(cell: string): string[] {
  const startIndex = cell.search(/[!-~]{0,12}[^\0-\x7f]/);
  return startIndex < 0 ? [] : [cell.slice(startIndex, startIndex + SAMPLE_CELL_LENGTH).trim()];
}

function decodeSample(bytes: Uint8Array, encoding: TextEncoding): string {
  const cells = new TextDecoder(encoding).decode(bytes, { stream: true }).split(/[\r\n\t,;|"<>]/);
  const excerpts = new Set(cells.flatMap(findCellExcerpt).filter(Boolean));
  return [...excerpts].slice(0, SAMPLE_CELL_COUNT).join(' · ');
}

/** A UTF-8 file can have a damaged character, as when a program cuts a cell at a byte limit. */
function isPlausible({ encoding, sampleText }: EncodingChoice): boolean {
  if (encoding === 'utf-8' && VALID_NON_ASCII_LETTER.test(sampleText)) return true;
  return !sampleText.includes(REPLACEMENT_CHARACTER);
}

/** `bytes` is the chunk that is not valid Unicode. With a zero byte it is not text in any legacy encoding. */
export function createDecodingError(bytes: Uint8Array): Error {
  if (bytes.includes(0)) return new DomainError('spreadsheets.errors.unreadable');
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const startIndex = Math.max(firstNonAsciiIndex - SAMPLE_CELL_LENGTH, 0);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  const choices = TEXT_ENCODINGS.map((encoding) => ({
    encoding,
    sampleText: decodeSample(sample, encoding),
  }));
  return new UnknownEncodingError(choices.filter(isPlausible));
}

import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import type { FileStore } from '../../services/files';
import type { PickedFile } from '../../services/sharing';
import { yieldToEventLoop } from '../jobs/jobControl';
import { TEXT_ENCODINGS, type TextEncoding } from './textFormat';

const CHUNK_BYTE_COUNT = 256 * 1024;
const SAMPLE_BYTE_COUNT = 16 * 1024;
/** chardet's confidence for bytes that are valid UTF-8 and not all ASCII. */
const VALID_UTF8_CONFIDENCE = 80;

/** The detector is too slow for a whole file, and encodings differ only where the bytes are not ASCII. */
async function readEncodingSample(files: FileStore, file: PickedFile): Promise<Uint8Array> {
  let sampleOffset = 0;
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await files.readByteRange(file.path, { offset, byteCount: CHUNK_BYTE_COUNT });
    const byteIndex = chunk.findIndex((byte) => byte > 0x7f);
    if (byteIndex >= 0) {
      // The alignment keeps UTF-16 code units whole.
      sampleOffset = offset + byteIndex - (byteIndex % 1024);
      break;
    }
    await yieldToEventLoop();
  }
  return files.readByteRange(file.path, { offset: sampleOffset, byteCount: SAMPLE_BYTE_COUNT });
}

export async function detectEncoding(files: FileStore, file: PickedFile): Promise<TextEncoding> {
  const matches = analyse(await readEncodingSample(files, file));
  // chardet ranks Latin-1 above valid UTF-8 in English text with fewer than four accented letters, and has
  // no option for that. Its first match would turn "Müller" into "MÃ¼ller".
  const bestMatch =
    matches.find(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE) ??
    matches[0];
  const encodingName = normalizeEncoding(bestMatch?.name ?? 'utf-8');
  return TEXT_ENCODINGS.find((encoding) => encoding === encodingName) ?? 'utf-8';
}

export async function decodeTextFile(
  files: FileStore,
  file: PickedFile,
  encoding: TextEncoding,
): Promise<string> {
  const decoder = new TextDecoder(encoding);
  const textChunks: string[] = [];
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await files.readByteRange(file.path, { offset, byteCount: CHUNK_BYTE_COUNT });
    textChunks.push(decoder.decode(chunk, { stream: true }));
    await yieldToEventLoop();
  }
  return [...textChunks, decoder.decode()].join('');
}

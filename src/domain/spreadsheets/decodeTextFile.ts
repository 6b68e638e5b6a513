import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import type { FileStore } from '../../services/files';
import type { PickedFile } from '../../services/sharing';
import { yieldToEventLoop } from '../jobs/jobControl';
import { createDecodingError } from './encodingChoices';
import type { TextEncoding } from './textFormat';

const CHUNK_BYTE_COUNT = 256 * 1024;

/** Without `chosenEncoding` the file must be Unicode. Any other throws `UnknownEncodingError`. */
export async function decodeTextFile(
  files: FileStore,
  file: PickedFile,
  chosenEncoding: TextEncoding | undefined,
): Promise<{ text: string; encoding: TextEncoding }> {
  const firstBytes = await files.readByteRange(file.path, { offset: 0, byteCount: 3 });
  const knownEncoding = chosenEncoding ?? getBOMEncoding(firstBytes);
  const encoding = knownEncoding ?? 'utf-8';
  const decoder = new TextDecoder(encoding, { fatal: !knownEncoding });
  const textChunks: string[] = [];
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await files.readByteRange(file.path, { offset, byteCount: CHUNK_BYTE_COUNT });
    try {
      textChunks.push(decoder.decode(chunk, { stream: offset + CHUNK_BYTE_COUNT < file.byteCount }));
    } catch {
      throw createDecodingError(chunk);
    }
    await yieldToEventLoop();
  }
  return { text: textChunks.join(''), encoding };
}

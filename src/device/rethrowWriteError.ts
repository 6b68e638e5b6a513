import { Paths } from 'expo-file-system';

/** A failed write frees its partial output, so a full disk rarely reports zero. It exceeds a photo or a PDF. */
const MIN_AVAILABLE_BYTE_COUNT = 20_000_000;

/**
 * Rethrows `error`, worded for `isStorageFullError` if the disk had no room for the write. iOS
 * reports a full disk without a code, in the user's language, and expo-print drops the cause.
 */
export function rethrowWriteError(error: unknown, requiredByteCount = 0): never {
  const availableByteCount = Paths.availableDiskSpace ?? Infinity;
  if (availableByteCount >= requiredByteCount + MIN_AVAILABLE_BYTE_COUNT) throw error;
  throw new Error(`No space left on the device: ${availableByteCount} bytes available`, { cause: error });
}

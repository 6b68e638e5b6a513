import type { MessageKey } from '../../i18n/localization';
import { DomainError } from '../errors/domainError';
import type { AppServices } from '../register/registerServices';

/** Covers page overhead and journals. */
const OVERHEAD_FACTOR = 1.05;

/** Stays free, so that no job takes the space that the database needs to save a record. */
const RESERVED_BYTE_COUNT = 10_000_000;

/** Refuses a job that would write `byteCount`. The message of `errorKey` receives `required` and `available`. */
export async function requireFreeSpace(
  { files, localization }: AppServices,
  { byteCount, errorKey }: { byteCount: number; errorKey: MessageKey },
) {
  const availableByteCount = await files.getAvailableByteCount();
  const requiredByteCount = byteCount * OVERHEAD_FACTOR + RESERVED_BYTE_COUNT;
  if (availableByteCount === null || availableByteCount >= requiredByteCount) return;
  throw new DomainError(errorKey, {
    required: localization.formatByteCount(requiredByteCount),
    available: localization.formatByteCount(availableByteCount),
  });
}

import type { MessageKey } from '../../i18n/localization';
import { DomainError } from '../errors/domainError';
import type { AppServices } from '../register/registerServices';

/** Covers page overhead and journals, and leaves the live database room to save a record. */
const OVERHEAD_FACTOR = 1.05;
const RESERVED_BYTE_COUNT = 10_000_000;

/** The message of `errorKey` receives `required` and `available`. */
export async function requireSpaceForCopy(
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

import { NewerSchemaError } from '../../database/migrateDatabase';
import type { MessageKey, Translate } from '../../i18n/localization';

type ErrorValues = Record<string, string | number>;

/** A refusal with a cause that the user can act on. `code` is the catalogue key of its message. */
export class DomainError extends Error {
  constructor(
    readonly code: MessageKey,
    readonly values: ErrorValues = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(values)}`, options);
  }
}

/** Matches the text, because Android garbles SQLite's numeric codes and file errors have none. */
export function isStorageFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|enough space/i.test(String(error));
}

/** The user's message for any thrown value. `fallbackKey` describes an unexpected error. */
export function describeError(
  t: Translate,
  error: unknown,
  fallbackKey: MessageKey = 'common.errors.unexpected',
): string {
  if (error instanceof DomainError) return t(error.code, error.values);
  if (error instanceof NewerSchemaError) return t('common.errors.newerDatabase');
  return t(isStorageFullError(error) ? 'common.errors.storageFull' : fallbackKey);
}

import { z } from 'zod';

import { countCodePoints } from '../../i18n/countCodePoints';
import type { Translate } from '../../i18n/localization';
import { DomainError } from '../errors/domainError';

/** Pasted text can hold carriage returns, which a workbook does not keep, and NUL, at which SQLite's text functions stop. */
function unifyControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '');
}

export function createOptionalTextSchema(t: Translate, limit: number) {
  return z
    .string()
    .overwrite(unifyControlCharacters)
    .trim()
    .refine((text) => text.length <= limit || countCodePoints(text) <= limit, {
      error: (issue) => t('common.errors.tooLong', { limit, length: countCodePoints(String(issue.input)) }),
    });
}

/** Pasted text can consist of zero-width characters, which `trim` keeps. */
export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cc}\p{Cf}]/u.test(text);
}

export function createRequiredTextSchema(t: Translate, limit: number, requiredMessage: string) {
  return createOptionalTextSchema(t, limit).refine(hasVisibleText, requiredMessage);
}

/** A use case's own check of its input. A form runs the same schema first, to place errors by field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const reason = result.error.issues.map((issue) => issue.message).join(' ');
  throw new DomainError('common.errors.invalidInput', { reason }, { cause: result.error });
}

import { z } from 'zod';

import { countCodePoints } from '../../i18n/countCodePoints';
import type { Translate } from '../../i18n/localization';
import { DIRECTIONS } from '../records/record';
import { createOptionalTextSchema } from '../validation/textSchemas';
import { getNumberKey, REGISTER_NO_LIMIT } from './numberKey';
import { findUnknownToken, toPlaceholder } from './pattern';

export const SERIAL_PADDING_RANGE = { min: 1, max: 8 } as const;

/** In code points. */
const PATTERN_LIMIT = 60;

/** The highest serial that the number parser accepts. */
const SERIAL_LIMIT = 999_999_999;

/** A number that the user types instead of the automatic one. */
export function createRegisterNoSchema(t: Translate) {
  return createOptionalTextSchema(t, REGISTER_NO_LIMIT).refine(
    (text) => getNumberKey(text) !== '',
    t('numbering.errors.numberRequired'),
  );
}

function describePatternProblem(t: Translate, pattern: string): string | undefined {
  const unknownToken = findUnknownToken(pattern);
  if (unknownToken) return t('numbering.errors.unknownToken', { token: unknownToken });
  const token = toPlaceholder('SERIAL');
  const serialCount = pattern.split(token).length - 1;
  if (serialCount === 0) return t('numbering.errors.serialMissing', { token });
  if (serialCount > 1) return t('numbering.errors.serialRepeated', { token });
  return undefined;
}

export function createNumberFormatSchema(t: Translate) {
  return z.object({
    direction: z.enum(DIRECTIONS),
    pattern: createOptionalTextSchema(t, PATTERN_LIMIT).superRefine((pattern, context) => {
      const problem = describePatternProblem(t, pattern);
      if (problem) context.addIssue(problem);
    }),
    separator: z
      .string()
      .refine(
        (text) => countCodePoints(text) <= 1 && !/[{}]/.test(text),
        t('numbering.errors.invalidSeparator'),
      ),
    serialPadding: z
      .int()
      .min(SERIAL_PADDING_RANGE.min, t('numbering.errors.invalidPadding', SERIAL_PADDING_RANGE))
      .max(SERIAL_PADDING_RANGE.max, t('numbering.errors.invalidPadding', SERIAL_PADDING_RANGE)),
    hasDirectionPrefix: z.boolean(),
    sharesSequence: z.boolean(),
  });
}

/** Takes the text of the field. Full-width digits count as digits. */
export function createNextSerialSchema(t: Translate) {
  const message = t('numbering.errors.invalidNextSerial', { limit: SERIAL_LIMIT });
  return z.object({
    nextSerial: z
      .string()
      .trim()
      .normalize('NFKC')
      .refine((text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= SERIAL_LIMIT, message),
  });
}

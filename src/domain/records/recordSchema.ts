import { z } from 'zod';

import type { Translate } from '../../i18n/localization';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  hasVisibleText,
} from '../validation/textSchemas';
import { DIRECTIONS, RECORD_LIMITS, RECORD_STATUSES, type RecordInput } from './record';

function clearFieldsOfOtherDirection(input: RecordInput): RecordInput {
  return input.direction === 'in'
    ? { ...input, signer: '' }
    : { ...input, externalDocNo: '', letterDate: null, handler: '', deadline: null };
}

/** The rules of a record, for the form, the use cases and the spreadsheet import. */
export function createRecordSchema(t: Translate) {
  const dateSchema = z.iso.date(t('records.errors.invalidDate'));
  return z
    .object({
      direction: z.enum(DIRECTIONS),
      categoryId: z.string().min(1, t('records.errors.categoryRequired')),
      title: createRequiredTextSchema(t, RECORD_LIMITS.title, t('records.errors.titleRequired')),
      organization: createOptionalTextSchema(t, RECORD_LIMITS.organization),
      documentDate: dateSchema,
      externalDocNo: createOptionalTextSchema(t, RECORD_LIMITS.externalDocNo),
      letterDate: dateSchema.nullable(),
      handler: createOptionalTextSchema(t, RECORD_LIMITS.handler),
      deadline: dateSchema.nullable(),
      signer: createOptionalTextSchema(t, RECORD_LIMITS.signer),
      status: z.enum(RECORD_STATUSES),
      archiveLocation: createOptionalTextSchema(t, RECORD_LIMITS.archiveLocation),
      notes: createOptionalTextSchema(t, RECORD_LIMITS.notes),
    })
    .overwrite(clearFieldsOfOtherDirection)
    .refine((input) => hasVisibleText(input.organization), {
      path: ['organization'],
      error: (issue) => t(`records.errors.organizationRequired.${(issue.input as RecordInput).direction}`),
    })
    .refine((input) => input.deadline === null || input.deadline >= input.documentDate, {
      path: ['deadline'],
      error: t('records.errors.deadlineBeforeReceived'),
    });
}

export function createVoidReasonSchema(t: Translate) {
  return z.object({
    reason: createRequiredTextSchema(t, RECORD_LIMITS.voidReason, t('records.errors.voidReasonRequired')),
  });
}

export function createArchiveLocationSchema(t: Translate) {
  return z.object({ archiveLocation: createOptionalTextSchema(t, RECORD_LIMITS.archiveLocation) });
}

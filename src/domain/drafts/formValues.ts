import { z } from 'zod';

import type { Translate } from '../../i18n/localization';
import { createRegisterNoSchema } from '../numbering/numberingSchemas';
import { toRecordInput, type RecordInput } from '../records/record';
import { createRecordSchema } from '../records/recordSchema';

export interface RecordFormValues extends RecordInput {
  /** Null unless the user overrides the number. */
  manualNumber: string | null;
  /** True when saving takes the next number of the sequence: for a new record, and after Renumber. */
  takesNextNumber: boolean;
}

export function createRecordFormSchema(t: Translate) {
  const numberSchema = z.object({
    manualNumber: createRegisterNoSchema(t).nullable(),
    takesNextNumber: z.boolean(),
  });
  return createRecordSchema(t).and(numberSchema);
}

export function createNewRecordValues(input: RecordInput): RecordFormValues {
  return { ...input, manualNumber: null, takesNextNumber: true };
}

export function createStoredRecordValues(record: RecordInput): RecordFormValues {
  return { ...toRecordInput(record), manualNumber: null, takesNextNumber: false };
}

export function assignsNumber({ manualNumber, takesNextNumber }: RecordFormValues): boolean {
  return manualNumber !== null || takesNextNumber;
}

export function listEditedFields(initialValues: RecordFormValues, values: RecordFormValues) {
  const fields = Object.keys(initialValues) as (keyof RecordFormValues)[];
  return fields.filter((field) => values[field] !== initialValues[field]);
}

import { createRecord } from '../records/createRecord';
import { findRecord } from '../records/getRecord';
import { toRecordInput, type RegisterRecord } from '../records/record';
import { isVoided } from '../records/statusRules';
import { updateRecord, type NumberChange } from '../records/updateRecord';
import type { RegisterServices } from '../register/registerServices';
import type { Draft } from './drafts';
import { listEditedFields, type RecordFormValues } from './formValues';

/** Saving only these keeps whatever changed the record's other fields while the form was open. */
function pickEditedFields({ initialValues, values }: Draft): Partial<RecordFormValues> {
  return Object.fromEntries(listEditedFields(initialValues, values).map((field) => [field, values[field]]));
}

function getNumberChange({ manualNumber, takesNextNumber }: RecordFormValues): NumberChange | undefined {
  if (manualNumber !== null) return { kind: 'manual', registerNo: manualNumber };
  return takesNextNumber ? { kind: 'renumber' } : undefined;
}

/** A reply is still saved, without its link, when its incoming record was deleted or voided meanwhile. */
async function findRepliedRecordId({ database }: RegisterServices, { target }: Draft) {
  if (target.mode !== 'reply') return undefined;
  const incoming = await findRecord(database, target.incomingRecordId);
  return incoming && !isVoided(incoming) ? incoming.id : undefined;
}

/** Creates or updates the draft's record, and deletes the stored draft in the same transaction. */
export async function commitDraft(services: RegisterServices, draft: Draft): Promise<RegisterRecord> {
  const { target, values } = draft;
  if (target.mode === 'edit') {
    return updateRecord(services, {
      recordId: target.recordId,
      input: pickEditedFields(draft),
      numberChange: getNumberChange(values),
      consumesDraft: true,
    });
  }
  return createRecord(services, {
    ...toRecordInput(values),
    manualNumber: values.manualNumber ?? undefined,
    replyToRecordId: await findRepliedRecordId(services, draft),
    consumesDraft: true,
  });
}

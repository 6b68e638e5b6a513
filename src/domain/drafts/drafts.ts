import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { deleteDraftPhotoRows } from '../attachments/draftPhotos';
import { deletePhotoFiles } from '../attachments/photoFiles';
import type { RegisterServices } from '../register/registerServices';
import type { RecordFormValues } from './formValues';

/** What saving the form does. */
type FormTarget =
  { mode: 'create' } | { mode: 'reply'; incomingRecordId: string } | { mode: 'edit'; recordId: string };

/** The record form as the user left it. Its values are not validated. */
export interface Draft {
  target: FormTarget;
  /** What the form opened with. */
  initialValues: RecordFormValues;
  values: RecordFormValues;
}

export async function saveDraft({ database }: RegisterServices, draft: Draft) {
  await database
    .replaceInto('draft')
    .values({ id: 1, content: JSON.stringify(draft) })
    .execute();
}

export async function findDraft(database: RegisterDatabase): Promise<Draft | null> {
  const row = await database.selectFrom('draft').select('content').executeTakeFirst();
  return row ? (JSON.parse(row.content) as Draft) : null;
}

/** Leaves the draft's photos to the caller. */
export async function deleteDraftContent(database: RegisterDatabase) {
  await database.deleteFrom('draft').execute();
}

/** One transaction, so that an interruption leaves neither text without its photos nor the reverse. */
export async function discardDraft(services: RegisterServices) {
  const deletedAttachments = await services.database.transaction().execute(async (transaction) => {
    await deleteDraftContent(transaction);
    return deleteDraftPhotoRows(transaction);
  });
  await deletePhotoFiles(services, deletedAttachments);
}

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { deleteDraftPhotos } from '../attachments/draftPhotos';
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

/** The photos go first: without their draft they would show up in the next form. */
export async function discardDraft(services: RegisterServices) {
  await deleteDraftPhotos(services);
  await deleteDraftContent(services.database);
}

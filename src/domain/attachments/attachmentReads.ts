import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { Attachment } from './attachment';

/** In the order added. A null `recordId` selects the photos of the form's draft. */
export function listAttachments(database: RegisterDatabase, recordId: string | null): Promise<Attachment[]> {
  return database
    .selectFrom('attachments')
    .selectAll()
    .where('recordId', 'is', recordId)
    .orderBy('sortIndex')
    .execute();
}

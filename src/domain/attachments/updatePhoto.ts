import type { Translate } from '../../i18n/localization';
import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import { createOptionalTextSchema, parseInput } from '../validation/textSchemas';
import { CAPTION_LIMIT, type AttachmentKind } from './attachment';
import { getEditableAttachment } from './attachmentRules';
import { logPhotoChanges } from './photoHistory';

interface UpdatePhotoInput {
  attachmentId: string;
  kind?: AttachmentKind;
  caption?: string;
}

export function createCaptionSchema(t: Translate) {
  return createOptionalTextSchema(t, CAPTION_LIMIT);
}

export async function updatePhoto(
  { database, clock, localization }: RegisterServices,
  input: UpdatePhotoInput,
) {
  await database.transaction().execute(async (transaction) => {
    const attachment = await getEditableAttachment(transaction, input.attachmentId);
    const kind = input.kind ?? attachment.kind;
    const caption = parseInput(createCaptionSchema(localization.t), input.caption ?? attachment.caption);
    await transaction
      .updateTable('attachments')
      .set({ kind, caption })
      .where('id', '=', attachment.id)
      .execute();
    const changedFields = [
      { field: 'photoKind', oldValue: attachment.kind, newValue: kind },
      { field: 'photoCaption', oldValue: attachment.caption, newValue: caption },
    ].filter(({ oldValue, newValue }) => oldValue !== newValue);
    await logPhotoChanges(transaction, {
      recordId: attachment.recordId,
      occurredAt: getCurrentInstant(clock),
      changes: changedFields.map((changedField) => ({
        kind: 'field_changed',
        ...changedField,
        sortIndex: attachment.sortIndex,
      })),
    });
  });
}

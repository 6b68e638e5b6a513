import type { AttachmentKind, AttachmentTable } from '../../database/schema/attachments';

export type { AttachmentKind };

export type Attachment = AttachmentTable;

export const ATTACHMENT_KINDS: readonly AttachmentKind[] = ['cover', 'receipt', 'archive_proof', 'other'];

/** For one record. */
export const MAX_PHOTO_COUNT = 20;

/** In code points. */
export const CAPTION_LIMIT = 120;

/** Within the register directory. */
export const PHOTOS_DIRECTORY_NAME = 'photos';

export type AttachmentKind = 'cover' | 'receipt' | 'archive_proof' | 'other';

export interface AttachmentTable {
  id: string;
  /** Null for a photo of the form's draft, until the first save creates its record. */
  recordId: string | null;
  /** Relative to the register directory, in `photos/`. */
  filePath: string;
  /** Relative to the register directory, in `photos/`. */
  thumbnailPath: string;
  kind: AttachmentKind;
  caption: string;
  width: number;
  height: number;
  byteCount: number;
  /** Orders the photos of one record. Deleting a photo leaves a gap. */
  sortIndex: number;
  createdAt: string;
}

/** At most one row, whose id is 1: the record that the camera or photo library was last opened for. */
export interface PendingPhotoTargetTable {
  id: number;
  /** Null for the form's draft. */
  recordId: string | null;
}

export interface AttachmentTables {
  attachments: AttachmentTable;
  pendingPhotoTarget: PendingPhotoTargetTable;
}

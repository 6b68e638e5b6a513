export type AttachmentKind = 'cover' | 'receipt' | 'archive_proof' | 'other';

export interface AttachmentTable {
  id: string;
  recordId: string;
  /** Relative to the register directory, in `photos/`. */
  filePath: string;
  /** Relative to the register directory, in `photos/`. */
  thumbnailPath: string;
  kind: AttachmentKind;
  caption: string;
  width: number;
  height: number;
  byteCount: number;
  createdAt: string;
}

export interface AttachmentTables {
  attachments: AttachmentTable;
}

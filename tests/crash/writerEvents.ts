export const OPERATION_NAMES = [
  'save',
  'addPhoto',
  'delete',
  'backup',
  'stageRestore',
  'commitRestore',
  'discard',
] as const;

export type OperationName = (typeof OPERATION_NAMES)[number];

/** What a completed operation did to the records and attachments. */
export interface OperationEffect {
  addedId?: string;
  registerNo?: string;
  removedId?: string;
}

/** The writer prints one as a line of JSON before and after each operation. */
export type WriterEvent =
  | { type: 'started'; name: OperationName }
  | { type: 'confirmed'; name: OperationName; durationMs: number; effect: OperationEffect };

import assert from 'node:assert/strict';

import type { OperationName, WriterEvent } from './writerEvents';

export interface StoredState {
  records: { id: string; registerNo: string }[];
  attachmentIds: string[];
}

function listDifference(left: Set<string>, right: Set<string>) {
  return [...left].filter((id) => !right.has(id));
}

/** What the register must hold, derived only from the operations that the writer confirmed. */
export class ExpectedState {
  private ids = new Set<string>();
  private backedUpIds = new Set<string>();
  private lastAddedId: string | undefined;
  /** Every number seen in any run, including those that a deletion or a restore removed. */
  readonly recordIdByNumber = new Map<string, string>();
  /** Started, but not confirmed. */
  pendingOperation: OperationName | null = null;

  applyEvent(event: WriterEvent) {
    this.pendingOperation = event.type === 'started' ? event.name : null;
    if (event.type === 'started') return;
    const { addedId, registerNo, removedId } = event.effect;
    if (addedId) this.ids.add(addedId);
    if (addedId && registerNo) this.claimNumber(registerNo, addedId);
    if (removedId) this.ids.delete(removedId);
    if (event.name === 'backup') this.backedUpIds = new Set(this.ids);
    if (event.name === 'commitRestore') this.ids = new Set(this.backedUpIds);
    this.lastAddedId = addedId;
  }

  /** Accepts the state before or after the interrupted operation, and continues from the stored one. */
  verifyStoredState({ records, attachmentIds }: StoredState) {
    for (const { id, registerNo } of records) this.claimNumber(registerNo, id);
    const storedIds = new Set([...records.map(({ id }) => id), ...attachmentIds]);
    const lostIds = listDifference(this.ids, storedIds);
    const unexpectedIds = listDifference(storedIds, this.ids);
    if (lostIds.length > 0) assert.deepEqual(lostIds, this.listRemovableIds(), 'A confirmed save was lost');
    const addableCount = this.pendingOperation === 'save' || this.pendingOperation === 'addPhoto' ? 1 : 0;
    assert.ok(unexpectedIds.length <= addableCount, `Rows that no operation added: ${unexpectedIds.join()}`);
    this.ids = storedIds;
    this.pendingOperation = null;
  }

  /** The writer deletes the record that it has just saved. */
  private listRemovableIds() {
    if (this.pendingOperation === 'delete') return [this.lastAddedId];
    return this.pendingOperation === 'commitRestore' ? listDifference(this.ids, this.backedUpIds) : [];
  }

  private claimNumber(registerNo: string, recordId: string) {
    assert.equal(
      this.recordIdByNumber.get(registerNo) ?? recordId,
      recordId,
      `${registerNo} was issued twice`,
    );
    this.recordIdByNumber.set(registerNo, recordId);
  }
}

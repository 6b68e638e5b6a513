import type { RecordCursor, RecordListItem, RecordPage } from './recordPages';

function compareNewestFirst(left: RecordCursor, right: RecordCursor): number {
  if (left.documentDate === right.documentDate) return right.registrationOrder - left.registrationOrder;
  return left.documentDate < right.documentDate ? 1 : -1;
}

interface RecordChanges {
  changedIds: readonly string[];
  /** The changed records that exist and match the list's filter now. */
  currentRecords: readonly RecordListItem[];
}

/**
 * Applies a write to loaded pages. Each page keeps its cursor, and every other record keeps its identity.
 * A record that sorts after the last cursor is left to the page that loads next.
 */
export function patchRecordPages<Page extends RecordPage>(
  pages: readonly Page[],
  changes: RecordChanges,
): Page[] {
  const changedIds = new Set(changes.changedIds);

  function findPageIndex(record: RecordListItem) {
    return pages.findIndex(({ nextCursor }) => !nextCursor || compareNewestFirst(record, nextCursor) <= 0);
  }

  return pages.map((page, pageIndex) => {
    const unchangedRecords = page.records.filter((record) => !changedIds.has(record.id));
    const changedRecords = changes.currentRecords.filter((record) => findPageIndex(record) === pageIndex);
    return { ...page, records: [...unchangedRecords, ...changedRecords].sort(compareNewestFirst) };
  });
}

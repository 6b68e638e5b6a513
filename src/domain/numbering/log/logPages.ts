import { sql } from 'kysely';

import type { RegisterDatabase } from '../../../database/schema/registerSchema';
import { loadGapExplainer } from './explainGap';
import type { EntryLine, LogLine } from './logLines';
import { selectUnformattedEntries, type LogSection, type SequenceSection } from './logSections';

const ROW_ID = sql<number>`numberLog.rowid`;

/** The sort key of an entry: the tail of the index `numbersBySequence`. */
interface EntryKey {
  serial: number | null;
  year: number;
  rowId: number;
}

export interface LogCursor {
  /** The sections that remain to be read. */
  sections: readonly LogSection[];
  /** The last entry that was read from the first of them. */
  after?: EntryKey;
}

export interface LogPage {
  groups: { section: LogSection; lines: LogLine[] }[];
  nextCursor: LogCursor | null;
}

function selectSequenceEntries(database: RegisterDatabase, section: SequenceSection, after?: EntryKey) {
  const { direction, sequenceYear, sequenceCategoryCode } = section.sequence;
  const start = after ?? { serial: section.previousSerial + 1, year: 0, rowId: 0 };
  return database
    .selectFrom('numberLog')
    .where('numberLog.direction', '=', direction)
    .where('sequenceYear', '=', sequenceYear)
    .where('sequenceCategoryCode', '=', sequenceCategoryCode)
    .where(sql<boolean>`(serial, year, ${ROW_ID}) > (${start.serial}, ${start.year}, ${start.rowId})`)
    .where('serial', '<=', section.lastSerial)
    .orderBy('serial')
    .orderBy('year');
}

function readEntries(
  database: RegisterDatabase,
  section: LogSection,
  page: { after?: EntryKey; limit: number },
) {
  const query = section.sequence
    ? selectSequenceEntries(database, section, page.after)
    : selectUnformattedEntries(database, section).where(ROW_ID, '>', page.after?.rowId ?? 0);
  return query
    .leftJoin('records', 'records.id', 'numberLog.recordId')
    .select([ROW_ID.as('rowId'), 'serial', 'year', 'numberLog.registerNo', 'state', 'replacementNo'])
    .select(['assignedAt', 'recordId', 'title', 'voidReason'])
    .orderBy(ROW_ID)
    .limit(page.limit)
    .execute();
}

type EntryRow = Awaited<ReturnType<typeof readEntries>>[number];

function getEntryKind({ state, voidReason }: EntryRow): EntryLine['kind'] {
  if (state !== 'assigned') return state;
  return voidReason === null ? 'inUse' : 'voided';
}

function buildEntryLine(row: EntryRow): EntryLine {
  const { rowId, serial, registerNo, replacementNo, assignedAt, recordId, title, voidReason } = row;
  const record = title === null ? null : { id: recordId, title, voidReason };
  return {
    kind: getEntryKind(row),
    key: String(rowId),
    serial,
    registerNo,
    replacementNo,
    assignedAt,
    record,
  };
}

/** The lines of `rows`, each preceded by the gap between it and the entry before it. */
async function buildLines(
  database: RegisterDatabase,
  section: LogSection,
  rows: EntryRow[],
  after?: EntryKey,
) {
  if (!section.sequence) return rows.map(buildEntryLine);
  const explainGap = await loadGapExplainer(database, section.sequence);
  const lines: LogLine[] = [];
  let previousSerial = after?.serial ?? section.previousSerial;
  for (const row of rows) {
    const serial = row.serial ?? previousSerial;
    if (serial > previousSerial + 1) {
      const gap = { firstSerial: previousSerial + 1, lastSerial: serial - 1, nextRowId: row.rowId };
      lines.push(...(await explainGap(gap)));
    }
    lines.push(buildEntryLine(row));
    previousSerial = serial;
  }
  return lines;
}

/** Reads up to `pageSize` entries by keyset, across sections. Start with `{ sections }` as the cursor. */
export async function listLogPage(
  database: RegisterDatabase,
  cursor: LogCursor,
  pageSize: number,
): Promise<LogPage> {
  const groups: LogPage['groups'] = [];
  let limit = pageSize;
  for (const [index, section] of cursor.sections.entries()) {
    const after = index === 0 ? cursor.after : undefined;
    const rows = await readEntries(database, section, { after, limit });
    groups.push({ section, lines: await buildLines(database, section, rows, after) });

    const lastRowOfFullPage = rows[limit - 1];
    if (lastRowOfFullPage) {
      const { serial, year, rowId } = lastRowOfFullPage;
      return {
        groups,
        nextCursor: { sections: cursor.sections.slice(index), after: { serial, year, rowId } },
      };
    }
    limit -= rows.length;
  }
  return { groups, nextCursor: null };
}

/** Joins the groups of consecutive pages, so that each section appears once. */
export function joinLogPages(pages: readonly LogPage[]): LogPage['groups'] {
  const groupByKey = new Map<string, LogPage['groups'][number]>();
  for (const { section, lines } of pages.flatMap((page) => page.groups)) {
    const group = groupByKey.get(section.key) ?? { section, lines: [] };
    group.lines.push(...lines);
    groupByKey.set(section.key, group);
  }
  return [...groupByKey.values()];
}

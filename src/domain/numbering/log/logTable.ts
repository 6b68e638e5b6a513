import type { Localization, Translate } from '../../../i18n/localization';
import { getLocalDate } from '../../dates/calendarDates';
import type { TableColumn, TableRow } from '../../pdf/table';
import { describeLogLine, describeSerialRange } from './describeLog';
import { isGapLine, type EntryLine, type LogLine } from './logLines';

export function buildLogColumns(t: Translate): TableColumn[] {
  return [
    { label: t('numbering.log.pdf.serial'), maxWidth: 70 },
    { label: t('common.number'), maxWidth: 130, isBold: true },
    { label: t('numbering.log.pdf.state'), maxWidth: 80 },
    { label: t('numbering.log.pdf.detail'), weight: 1 },
    { label: t('numbering.log.pdf.assigned'), maxWidth: 90 },
  ];
}

export function buildLogRow({ t, formatDate }: Localization, line: LogLine): TableRow {
  const state = t(`numbering.log.kinds.${line.kind}`);
  const detail = describeLogLine(t, line);
  if (isGapLine(line)) return { cells: [describeSerialRange(t, line), '', state, detail, ''] };
  const assignedDate = formatDate(getLocalDate(line.assignedAt));
  const serial = String(line.serial ?? '');
  if (line.kind !== 'voided') return { cells: [serial, line.registerNo, state, detail, assignedDate] };
  const { title = '', voidReason } = line.record ?? {};
  return {
    cells: [serial, line.registerNo, '', title, assignedDate],
    isStruckThrough: true,
    remark: t('pdf.voidRemark', { reason: voidReason ?? '' }),
  };
}

interface Run {
  firstLine: EntryLine;
  lastLine: EntryLine;
  count: number;
}

function buildRunRow(localization: Localization, { firstLine, lastLine, count }: Run): TableRow {
  if (count === 1) return buildLogRow(localization, firstLine);
  const { t } = localization;
  const { serial: firstSerial, registerNo: firstNo } = firstLine;
  const { serial: lastSerial, registerNo: lastNo } = lastLine;
  const serials = firstSerial && lastSerial ? describeSerialRange(t, { firstSerial, lastSerial }) : '';
  const numbers = t('numbering.log.pdf.numberRange', { firstNo, lastNo });
  return {
    cells: [serials, numbers, t('numbering.log.kinds.inUse'), t('common.recordCount', { count }), ''],
  };
}

/** One row for each run of numbers in use, and one for every other line. */
export function buildCondensedRows(localization: Localization, lines: LogLine[]): TableRow[] {
  const rows: TableRow[] = [];
  let run: Run | null = null;
  for (const line of lines) {
    if (line.kind === 'inUse') {
      run ??= { firstLine: line, lastLine: line, count: 0 };
      run.lastLine = line;
      run.count += 1;
      continue;
    }
    if (run) rows.push(buildRunRow(localization, run));
    rows.push(buildLogRow(localization, line));
    run = null;
  }
  if (run) rows.push(buildRunRow(localization, run));
  return rows;
}

import type { RegisterDatabase } from '../../../database/schema/registerSchema';
import type { Localization } from '../../../i18n/localization';
import { listCategories } from '../../categories/categories';
import type { ExportFile } from '../../exports/exportFile';
import { throwIfCancelled, yieldToEventLoop, type JobControl } from '../../jobs/jobControl';
import { exportTablePdf } from '../../pdf/exportTablePdf';
import { PDF_RECORD_LIMIT } from '../../pdf/pdfLimits';
import type { Fact } from '../../pdf/report';
import type { RegisterServices } from '../../register/registerServices';
import { describeLogSection } from './describeLog';
import { countSerials, type LogLine } from './logLines';
import { joinLogPages, listLogPage, type LogCursor, type LogPage } from './logPages';
import type { LogScope, LogSection } from './logSections';
import { buildCondensedRows, buildLogColumns, buildLogRow } from './logTable';

const PAGE_SIZE = 2000;

/** `otherSequence` is left out, because the other sequence counts those serials. */
const TOTALLED_KINDS = ['inUse', 'voided', 'deleted', 'renumbered', 'lost', 'skipped'] as const;

async function readLogGroups(
  database: RegisterDatabase,
  sections: readonly LogSection[],
  control: JobControl,
) {
  const pages: LogPage[] = [];
  let cursor: LogCursor | null = { sections };
  while (cursor) {
    const page: LogPage = await listLogPage(database, cursor, PAGE_SIZE);
    pages.push(page);
    cursor = page.nextCursor;
    await yieldToEventLoop();
    throwIfCancelled(control);
  }
  return joinLogPages(pages);
}

function sumSerials(lines: LogLine[]): number {
  return lines.reduce((sum, line) => sum + countSerials(line), 0);
}

function buildTotals({ t, formatNumber }: Localization, lines: LogLine[]): Fact[] {
  return TOTALLED_KINDS.flatMap((kind) => {
    const total = sumSerials(lines.filter((line) => line.kind === kind));
    if (total === 0) return [];
    return { label: t(`numbering.log.kinds.${kind}`), value: formatNumber(total) };
  });
}

/**
 * Prints `sections` of one direction and year. An audit needs the whole year in one file, so a log
 * that is too long for a row per number prints each run of numbers in use as one row.
 */
export async function exportNumberLogPdf(
  services: RegisterServices,
  { direction, year, sections }: LogScope & { sections: readonly LogSection[] },
  control: JobControl = {},
): Promise<ExportFile> {
  const { database, localization } = services;
  const { t } = localization;
  const categories = await listCategories(database);
  const groups = await readLogGroups(database, sections, control);
  const allLines = groups.flatMap(({ lines }) => lines);
  const isCondensed = allLines.length > PDF_RECORD_LIMIT;

  const tableSections = groups.map(({ section, lines }) => ({
    heading: describeLogSection(t, section, categories),
    columns: buildLogColumns(t),
    rows: isCondensed
      ? buildCondensedRows(localization, lines)
      : lines.map((line) => buildLogRow(localization, line)),
  }));
  return exportTablePdf(
    services,
    {
      title: t(`numbering.log.pdf.title.${direction}`, { year }),
      orientation: 'portrait',
      facts: buildTotals(localization, allLines),
      sections: tableSections,
      recordCount: allLines.filter(({ kind }) => kind === 'inUse' || kind === 'voided').length,
    },
    control,
  );
}

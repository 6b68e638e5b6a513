import { createCategory } from '../../../src/domain/categories/categories';
import type { LogLine } from '../../../src/domain/numbering/log/logLines';
import {
  joinLogPages,
  listLogPage,
  type LogCursor,
  type LogPage,
} from '../../../src/domain/numbering/log/logPages';
import { getLogOutline } from '../../../src/domain/numbering/log/logSections';
import { setNextSerial } from '../../../src/domain/numbering/nextNumbers';
import type { NumberFormat } from '../../../src/domain/numbering/numberFormats';
import { saveNumberFormats } from '../../../src/domain/numbering/saveNumberFormats';
import type { Direction } from '../../../src/domain/records/record';
import { updateRecord } from '../../../src/domain/records/updateRecord';
import type { RegisterServices } from '../../../src/domain/register/registerServices';

/** The default incoming format, unless overridden. */
export function buildFormat(overrides: Partial<NumberFormat> = {}): NumberFormat {
  return {
    direction: 'in',
    pattern: '{YEAR}-{CAT}-{SERIAL}',
    separator: '-',
    serialPadding: 4,
    hasDirectionPrefix: true,
    sharesSequence: false,
    ...overrides,
  };
}

export function saveFormat(services: RegisterServices, overrides: Partial<NumberFormat> = {}) {
  return saveNumberFormats(services, [buildFormat(overrides)]);
}

/** Returns the id of a new category "ADM · Administration". */
export async function createAdmCategory(services: RegisterServices): Promise<string> {
  return (await createCategory(services, { code: 'ADM', name: 'Administration' })).id;
}

/** Applies to incoming GEN records of 2026. */
export function setDefaultNextSerial(services: RegisterServices, nextSerial: number) {
  const sequence = { direction: 'in', sequenceYear: 2026, sequenceCategoryCode: 'GEN' } as const;
  return setNextSerial(services, { sequence, nextSerial });
}

export function renumberRecord(services: RegisterServices, recordId: string) {
  return updateRecord(services, { recordId, input: {}, numberChange: { kind: 'renumber' } });
}

interface LogReadOptions {
  direction?: Direction;
  year?: number;
  pageSize?: number;
}

/** Reads every page of the number log: by default that of incoming numbers in 2026. */
export async function readLogGroups(
  { database }: RegisterServices,
  { direction = 'in', year = 2026, pageSize = 100 }: LogReadOptions = {},
) {
  const outline = await getLogOutline(database, { direction, preferredYear: year });
  const pages: LogPage[] = [];
  let cursor: LogCursor | null = outline && { sections: outline.sections };
  while (cursor) {
    const page: LogPage = await listLogPage(database, cursor, pageSize);
    pages.push(page);
    cursor = page.nextCursor;
  }
  return joinLogPages(pages);
}

function summarizeLine(line: LogLine): string {
  if ('firstSerial' in line) return `${line.firstSerial}-${line.lastSerial} ${line.kind}`;
  return [line.registerNo, line.kind, line.replacementNo].filter(Boolean).join(' ');
}

/** One string a line, such as "IN-2026-GEN-0001 inUse" or "2-5 skipped". */
export async function summarizeLog(services: RegisterServices, options?: LogReadOptions): Promise<string[]> {
  return (await readLogGroups(services, options)).flatMap(({ lines }) => lines.map(summarizeLine));
}

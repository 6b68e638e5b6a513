import { DIRECTIONS, type Direction, type RecordStatus } from '../records/record';
import type { ColumnTargets, ImportField } from './importFields';
import type { ImportTable } from './importTable';
import { matchColumns } from './matchColumns';
import type { DateOrder } from './parseDateText';
import { suggestDirection } from './suggestDirection';
import type { TableColumn } from './tableColumns';
import type { ImportedStatus } from './valueWordings';

/** Everything that the user decides about one table. */
export interface ImportSettings {
  /** Unused when the table has a direction column. */
  direction: Direction;
  columnTargets: Record<Direction, ColumnTargets>;
  /** By column index, for the date columns whose order the file does not decide. */
  dateOrders: Record<number, DateOrder>;
  /** By wording key, for the status words that the app does not know. */
  statusAnswers: ReadonlyMap<string, ImportedStatus>;
  defaultStatus: RecordStatus;
  /** Null selects GEN, or the first active category. */
  defaultCategoryCode: string | null;
  usesPlaceholderOrganization: boolean;
  usesPlaceholderTitle: boolean;
  /** For registers that write a date on the first row of each day only. */
  usesDateAbove: boolean;
  appendsYear: boolean;
}

export interface ImportRequest {
  table: ImportTable;
  settings: ImportSettings;
}

export function suggestImportSettings(table: ImportTable, fileName: string): ImportSettings {
  return {
    direction: suggestDirection(table, fileName),
    columnTargets: { in: matchColumns(table, 'in'), out: matchColumns(table, 'out') },
    dateOrders: {},
    statusAnswers: new Map(),
    defaultStatus: 'pending',
    defaultCategoryCode: null,
    usesPlaceholderOrganization: false,
    usesPlaceholderTitle: false,
    usesDateAbove: false,
    appendsYear: false,
  };
}

export function listImportedDirections({ table, settings }: ImportRequest): readonly Direction[] {
  return table.directionColumn ? DIRECTIONS : [settings.direction];
}

/** The columns that fill one of `fields` in any imported direction. */
export function listColumnsOfFields(request: ImportRequest, fields: readonly ImportField[]): TableColumn[] {
  const targetsByDirection = listImportedDirections(request).map(
    (direction) => request.settings.columnTargets[direction],
  );
  return request.table.columns.filter(({ index }) =>
    targetsByDirection.some((targets) => fields.some((field) => targets[index] === field)),
  );
}

/** The first imported direction whose rows would have no date, without which none can be imported. */
export function findDirectionWithoutDate(request: ImportRequest): Direction | undefined {
  return listImportedDirections(request).find(
    (direction) => !Object.values(request.settings.columnTargets[direction]).includes('documentDate'),
  );
}

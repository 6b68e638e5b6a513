import type { JobControl } from '../jobs/jobControl';
import type { SheetRow } from '../spreadsheets/sheet';
import {
  findDecidedOrder,
  listOrderChoices,
  listPossibleOrders,
  type ColumnReadings,
  type DateOrderChoice,
} from './dateOrders';
import { DATE_FIELDS } from './importFields';
import { listColumnsOfFields, type ImportRequest } from './importSettings';
import type { ImportTable } from './importTable';
import { DATE_ORDERS, parseDateText, type DateOrder } from './parseDateText';
import { processInBatches } from './processInBatches';
import { containsWrittenDates, type TableColumn } from './tableColumns';

/** By column index. The order is null for a column that has a question. */
export type DateColumns = Map<number, { readings: ColumnReadings; order: DateOrder | null }>;

export interface DateQuestion {
  column: TableColumn;
  choices: DateOrderChoice[];
}

export interface DateAnalysis {
  dateColumns: DateColumns;
  dateQuestions: DateQuestion[];
}

/** A column such as "Date closed" fills no date field, but shows how the office writes its dates. */
function isLabelledDateColumn(table: ImportTable, column: TableColumn): boolean {
  return /date|fecha|日期/i.test(column.label) && containsWrittenDates(table, column);
}

async function readDateColumns(table: ImportTable, columns: TableColumn[], control: JobControl) {
  const entries = columns.map((column) => ({ column, readings: new Map() as ColumnReadings }));

  function collectDates({ cells }: SheetRow) {
    for (const { column, readings } of entries) {
      const text = cells[column.index];
      if (!text || readings.has(text)) continue;
      const reading = parseDateText(text, table);
      if (reading && DATE_ORDERS.some((order) => reading[order])) readings.set(text, reading);
    }
  }

  await processInBatches(table.rows, control, (rows) => rows.forEach(collectDates));
  return entries.map((entry) => ({ ...entry, orders: listPossibleOrders(entry.readings) }));
}

/** A column that its own dates leave open follows the other date columns, if those agree. */
export async function analyzeDates(request: ImportRequest, control: JobControl): Promise<DateAnalysis> {
  const { table } = request;
  const fieldColumns = listColumnsOfFields(request, DATE_FIELDS);
  const columns = table.columns.filter(
    (column) => fieldColumns.includes(column) || isLabelledDateColumn(table, column),
  );
  const entries = await readDateColumns(table, columns, control);
  const sharedOrders = DATE_ORDERS.filter((order) => entries.every(({ orders }) => orders.includes(order)));

  const analysis: DateAnalysis = { dateColumns: new Map(), dateQuestions: [] };
  for (const { column, readings, orders } of entries) {
    if (!fieldColumns.includes(column)) continue;
    const order = findDecidedOrder(readings, orders) ?? findDecidedOrder(readings, sharedOrders);
    analysis.dateColumns.set(column.index, { readings, order });
    if (!order) analysis.dateQuestions.push({ column, choices: listOrderChoices(readings) });
  }
  return analysis;
}

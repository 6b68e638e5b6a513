import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { listCategories } from '../categories/categories';
import type { CategoryInput } from '../categories/categorySchema';
import { getYear } from '../dates/calendarDates';
import type { JobControl } from '../jobs/jobControl';
import { getNumberFormats } from '../numbering/numberFormats';
import { createNumberParser } from '../numbering/parseNumber';
import { createCategoryResolver } from './categoryResolver';
import { processInBatches } from './processInBatches';
import type { DraftValues, RecordDraft } from './recordDraft';

export interface PlannedRecord {
  rowNumber: number;
  values: DraftValues;
  categoryCode: string;
}

export interface RecordPlan {
  /** In the order of insertion: the numbered ones as in the file, then the others by date. */
  records: PlannedRecord[];
  newCategories: CategoryInput[];
  /** Null when every record names its category. */
  usedDefaultCategoryCode: string | null;
  automaticNumberCount: number;
  /** Kept numbers that do not fit the numbering format, and so move no counter. */
  nonconformingNumberCount: number;
}

/** Automatic numbers are assigned in this order, after the kept numbers have moved the counters. */
function getInsertionKey({ values }: PlannedRecord): string {
  return values.registerNo === '' ? values.documentDate : '';
}

function compareInsertionOrder(left: PlannedRecord, right: PlannedRecord): number {
  const [leftKey, rightKey] = [getInsertionKey(left), getInsertionKey(right)];
  if (leftKey === rightKey) return left.rowNumber - right.rowNumber;
  return leftKey < rightKey ? -1 : 1;
}

export async function planRecords(
  database: RegisterDatabase,
  { drafts, defaultCategoryCode }: { drafts: RecordDraft[]; defaultCategoryCode: string | null },
  control: JobControl,
): Promise<RecordPlan> {
  const categories = await listCategories(database);
  const activeCodes = categories.filter(({ isActive }) => isActive).map(({ code }) => code);
  const defaultCode =
    defaultCategoryCode ?? activeCodes.find((code) => code === 'GEN') ?? activeCodes[0] ?? 'GEN';
  const formats = await getNumberFormats(database);
  const numberParsers = { in: createNumberParser(formats.in), out: createNumberParser(formats.out) };
  const { resolveCode, newCategories } = createCategoryResolver(categories);
  const plan: RecordPlan = {
    records: [],
    newCategories,
    usedDefaultCategoryCode: null,
    automaticNumberCount: 0,
    nonconformingNumberCount: 0,
  };

  function addRecord({ row, values }: RecordDraft) {
    const { direction, registerNo, documentDate } = values;
    const parsedNumber = numberParsers[direction](registerNo, { year: getYear(documentDate) });
    const categoryCode = resolveCode(values, parsedNumber?.categoryCode ?? null);
    if (registerNo === '') plan.automaticNumberCount += 1;
    else if (!parsedNumber) plan.nonconformingNumberCount += 1;
    if (categoryCode === null) plan.usedDefaultCategoryCode = defaultCode;
    plan.records.push({ rowNumber: row.rowNumber, values, categoryCode: categoryCode ?? defaultCode });
  }

  await processInBatches(drafts, control, (batch) => batch.forEach(addRecord));
  plan.records.sort(compareInsertionOrder);
  return plan;
}

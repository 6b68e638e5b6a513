import { getYear } from '../dates/calendarDates';
import { DATE_ORDERS, type DateOrder, type DateReadings } from './parseDateText';

/** The distinct texts of one date column that name a date in at least one order. */
export type ColumnReadings = Map<string, DateReadings>;

export interface DateOrderChoice {
  order: DateOrder;
  /** A text from the column, and the date that it names in this order. */
  exampleText: string;
  exampleDate: string;
}

function countYears(readings: DateReadings[], order: DateOrder): number {
  return new Set(readings.map((reading) => getYear(reading[order] ?? ''))).size;
}

/** The orders in which every date of the column exists. */
export function listPossibleOrders(column: ColumnReadings): DateOrder[] {
  const readings = [...column.values()];
  const orders = DATE_ORDERS.filter((order) => readings.every((reading) => reading[order] !== null));
  // 02.03.26 and 25.03.26 are valid year first too, but that would spread one month over 23 years.
  const spreadsYears = orders.some(
    (order) => countYears(readings, order) < countYears(readings, 'yearFirst'),
  );
  return spreadsYears ? orders.filter((order) => order !== 'yearFirst') : orders;
}

/** One of `orders` if they all read the column alike, and null if the choice matters or there is none. */
export function findDecidedOrder(column: ColumnReadings, orders: DateOrder[]): DateOrder | null {
  const [firstOrder] = orders;
  if (!firstOrder) return null;
  const isEqualInAllOrders = (reading: DateReadings) =>
    orders.every((order) => reading[order] === reading[firstOrder]);
  return [...column.values()].every(isEqualInAllOrders) ? firstOrder : null;
}

/** A column that mixes orders has no possible order, so it offers each that reads some of its dates. */
export function listOrderChoices(column: ColumnReadings): DateOrderChoice[] {
  const possibleOrders = listPossibleOrders(column);
  const orders = possibleOrders.length > 0 ? possibleOrders : DATE_ORDERS;
  const examples = [...column].filter(
    ([, reading]) => new Set(orders.map((order) => reading[order])).size > 1,
  );
  return orders.flatMap((order) => {
    const [exampleText, reading] = examples.find(([, candidate]) => candidate[order] !== null) ?? [];
    const exampleDate = reading?.[order];
    return exampleText && exampleDate ? { order, exampleText, exampleDate } : [];
  });
}

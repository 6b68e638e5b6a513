import { insertJsonRows } from '../../database/jsonRows';
import type { NumberLogTable } from '../../database/schema/numbering';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { countCodePoints } from '../../i18n/countCodePoints';
import { loadCategoryCodeLookup } from '../categories/categories';
import { getLocalDate, getYear, type CalendarDate } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import { DIRECTIONS, type Direction } from '../records/record';
import { raiseCounters } from './counters';
import { getNumberFormats, type NumberFormat } from './numberFormats';
import { getNumberKey, REGISTER_NO_LIMIT } from './numberKey';
import { createNumberLocator, type NumberPosition } from './numberPositions';
import { planNumbers, type NumberSubject } from './planNumbers';
import { createTakenNumberError, findTakenNumbers } from './takenNumbers';

export interface NumberRequest {
  recordId: string;
  direction: Direction;
  documentDate: CalendarDate;
  categoryId: string;
  /** A typed or imported number. Without it, the number is automatic. */
  registerNo?: string;
}

interface IndexedRequest extends NumberSubject {
  requestIndex: number;
  request: NumberRequest;
}

interface Assignment {
  subject: IndexedRequest;
  registerNo: string;
  position: NumberPosition;
}

async function checkGivenNumbers(
  transaction: RegisterTransaction,
  direction: Direction,
  registerNos: string[],
) {
  if (registerNos.length === 0) return;
  const [takenNumber] = (await findTakenNumbers(transaction, direction, registerNos)).values();
  if (takenNumber) throw createTakenNumberError(takenNumber);

  const numberKeys = new Set<string>();
  for (const registerNo of registerNos) {
    const numberKey = getNumberKey(registerNo);
    if (numberKey === '' || countCodePoints(registerNo) > REGISTER_NO_LIMIT) {
      throw new DomainError('numbering.errors.invalidNumber', { limit: REGISTER_NO_LIMIT });
    }
    if (numberKeys.has(numberKey)) throw new DomainError('numbering.errors.taken.repeated', { registerNo });
    numberKeys.add(numberKey);
  }
}

async function prepareGivenNumbers(
  transaction: RegisterTransaction,
  format: NumberFormat,
  subjects: IndexedRequest[],
): Promise<Assignment[]> {
  const locateNumber = createNumberLocator(format);
  const assignments = subjects.flatMap((subject) => {
    const registerNo = subject.request.registerNo?.trim();
    if (registerNo === undefined) return [];
    const record = { year: getYear(subject.documentDate), categoryCode: subject.categoryCode };
    return { subject, registerNo, position: locateNumber(registerNo, record) };
  });
  const registerNos = assignments.map(({ registerNo }) => registerNo);
  await checkGivenNumbers(transaction, format.direction, registerNos);
  return assignments;
}

async function prepareAutomaticNumbers(
  transaction: RegisterTransaction,
  format: NumberFormat,
  subjects: IndexedRequest[],
): Promise<Assignment[]> {
  const automaticSubjects = subjects.filter(({ request }) => request.registerNo === undefined);
  const plan = await planNumbers(transaction, format, automaticSubjects);
  return plan.map(({ subject, sequence, serial, registerNo }) => ({
    subject,
    registerNo,
    position: {
      ...sequence,
      serial,
      year: getYear(subject.documentDate),
      categoryCode: subject.categoryCode,
    },
  }));
}

async function logAssignments(
  transaction: RegisterTransaction,
  assignments: Assignment[],
  assignedAt: string,
) {
  if (assignments.length === 0) return;
  const entries = assignments.map(({ subject, registerNo, position }): NumberLogTable => ({
    ...position,
    numberKey: getNumberKey(registerNo),
    registerNo,
    recordId: subject.request.recordId,
    state: 'assigned',
    replacementNo: null,
    assignedAt,
  }));
  await insertJsonRows(transaction, 'numberLog', entries);
  await raiseCounters(transaction, entries, getYear(getLocalDate(assignedAt)));
}

/**
 * Logs a number for each request, moves the counters, and returns the numbers in request order. Given
 * numbers are logged first, so that automatic ones continue after them. The statement count does not
 * depend on the request count. Throws a `DomainError` when a given number was ever assigned before.
 */
export async function assignNumbers(
  transaction: RegisterTransaction,
  requests: readonly NumberRequest[],
  assignedAt: string,
): Promise<string[]> {
  const formats = await getNumberFormats(transaction);
  const getCategoryCode = await loadCategoryCodeLookup(transaction);
  const allSubjects = requests.map((request, requestIndex) => ({
    request,
    requestIndex,
    documentDate: request.documentDate,
    categoryCode: getCategoryCode(request.categoryId),
  }));

  const registerNos = requests.map(() => '');
  for (const direction of DIRECTIONS) {
    const subjects = allSubjects.filter(({ request }) => request.direction === direction);
    for (const prepareNumbers of [prepareGivenNumbers, prepareAutomaticNumbers]) {
      const assignments = await prepareNumbers(transaction, formats[direction], subjects);
      await logAssignments(transaction, assignments, assignedAt);
      for (const { subject, registerNo } of assignments) registerNos[subject.requestIndex] = registerNo;
    }
  }
  return registerNos;
}

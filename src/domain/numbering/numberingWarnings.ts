import { loadCategoryCodeLookup } from '../categories/categories';
import { getToday, getYear } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import type { NumberRequest } from './assignNumbers';
import { getLastSerial, listCounters } from './counters';
import { getNumberFormats, type NumberFormat } from './numberFormats';
import { createNumberLocator } from './numberPositions';
import { planNumber } from './planNumbers';
import { getSequence, restartsEachYear } from './sequences';
import { findNumberBySerial, findTakenNumber } from './takenNumbers';

/** An override that skips this many serials is more likely a typing mistake than intended. */
const FAR_AHEAD_SKIP_COUNT = 10;

interface NumberingWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Candidate {
  format: NumberFormat;
  year: number;
  categoryCode: string;
  /** `-MM-DD`, which completes `year` to a date. */
  monthAndDay: string;
}

interface Override {
  registerNo: string;
  serial: number;
}

async function checkYear(
  { database, clock, localization: { t } }: RegisterServices,
  candidate: Candidate,
): Promise<NumberingWarning[]> {
  const { format, year } = candidate;
  const currentYear = getYear(getToday(clock));
  if (!restartsEachYear(format) || year === currentYear) return [];
  if (getLastSerial(await listCounters(database), getSequence(format, candidate)) > 0) return [];
  return [
    {
      title: t('numbering.warnings.unexpectedYear.title', { year }),
      message: t('numbering.warnings.unexpectedYear.message', { year, currentYear }),
      confirmLabel: t('numbering.warnings.unexpectedYear.confirm', { year }),
    },
  ];
}

async function checkRepeatedSerial(
  { database, localization: { t } }: RegisterServices,
  candidate: Candidate,
  override: Override,
): Promise<NumberingWarning[]> {
  const loggedNo = await findNumberBySerial(
    database,
    getSequence(candidate.format, candidate),
    override.serial,
  );
  if (loggedNo === null) return [];
  const values = { ...override, loggedNo };
  return [
    {
      title: t('numbering.warnings.repeatedSerial.title', values),
      message: t('numbering.warnings.repeatedSerial.message', values),
      confirmLabel: t('numbering.warnings.repeatedSerial.confirm'),
    },
  ];
}

async function checkSkippedSerials(
  { database, localization: { t } }: RegisterServices,
  { format, year, categoryCode, monthAndDay }: Candidate,
  override: Override,
): Promise<NumberingWarning[]> {
  const next = await planNumber(database, format, { documentDate: `${year}${monthAndDay}`, categoryCode });
  const skipCount = override.serial - next.serial;
  if (skipCount < FAR_AHEAD_SKIP_COUNT) return [];
  const values = { count: skipCount, registerNo: override.registerNo, nextNo: next.registerNo };
  return [
    {
      title: t('numbering.warnings.farAhead.title', values),
      message: t('numbering.warnings.farAhead.message', values),
      confirmLabel: t('numbering.warnings.farAhead.confirm'),
    },
  ];
}

/** The likely typing mistakes in a number that is about to be assigned. The user confirms each. */
export async function listNumberingWarnings(
  services: RegisterServices,
  { direction, documentDate, categoryId, registerNo }: Omit<NumberRequest, 'recordId'>,
): Promise<NumberingWarning[]> {
  const { database } = services;
  const format = (await getNumberFormats(database))[direction];
  const getCategoryCode = await loadCategoryCodeLookup(database);
  const record = { year: getYear(documentDate), categoryCode: getCategoryCode(categoryId) };
  const monthAndDay = documentDate.slice(4);
  if (registerNo === undefined) return checkYear(services, { ...record, format, monthAndDay });

  const { year, categoryCode, serial } = createNumberLocator(format)(registerNo, record);
  const takenNumber = await findTakenNumber(database, direction, registerNo);
  // A number outside the format moves no counter, and the save itself refuses a taken one.
  if (serial === null || takenNumber) return [];
  const candidate = { format, year, categoryCode, monthAndDay };
  return [
    ...(await checkYear(services, candidate)),
    ...(await checkRepeatedSerial(services, candidate, { registerNo, serial })),
    ...(await checkSkippedSerials(services, candidate, { registerNo, serial })),
  ];
}

import { sql } from 'kysely';

import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { getToday, getYear } from '../dates/calendarDates';
import { yieldToEventLoop } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { raiseCounters } from './counters';
import type { NumberFormat } from './numberFormats';
import { createNumberFormatSchema } from './numberingSchemas';
import { createNumberLocator, type NumberPosition } from './numberPositions';

const BATCH_SIZE = 2000;

function listEntriesWithoutSerial(transaction: RegisterTransaction, format: NumberFormat, afterKey: string) {
  return transaction
    .selectFrom('numberLog')
    .select(['numberKey', 'year', 'categoryCode'])
    .where('direction', '=', format.direction)
    .where('numberKey', '>', afterKey)
    .where('serial', 'is', null)
    .orderBy('numberKey')
    .limit(BATCH_SIZE)
    .execute();
}

async function updatePositions(
  transaction: RegisterTransaction,
  positions: (NumberPosition & { numberKey: string })[],
) {
  await sql`
    update numberLog set
      year = value ->> 'year', categoryCode = value ->> 'categoryCode', sequenceYear = value ->> 'sequenceYear',
      sequenceCategoryCode = value ->> 'sequenceCategoryCode', serial = value ->> 'serial'
    from json_each(${JSON.stringify(positions)})
    where direction = value ->> 'direction' and numberKey = value ->> 'numberKey'`.execute(transaction);
}

/**
 * An office may import its numbers first and set its format second. Logged numbers that fitted no
 * format but fit this one join their sequence, so that numbering continues after them.
 */
async function locateMatchingNumbers(
  transaction: RegisterTransaction,
  format: NumberFormat,
  currentYear: number,
) {
  const locateNumber = createNumberLocator(format);
  let afterKey = '';
  for (;;) {
    const entries = await listEntriesWithoutSerial(transaction, format, afterKey);
    const positions = entries
      .map((entry) => ({ ...locateNumber(entry.numberKey, entry), numberKey: entry.numberKey }))
      .filter(({ serial }) => serial !== null);
    await updatePositions(transaction, positions);
    await raiseCounters(transaction, positions, currentYear);

    const lastEntryOfFullBatch = entries[BATCH_SIZE - 1];
    if (!lastEntryOfFullBatch) return;
    afterKey = lastEntryOfFullBatch.numberKey;
    await yieldToEventLoop();
  }
}

/** Applies to numbers assigned from now on. No existing number changes. */
export async function saveNumberFormats(
  { database, clock, localization }: RegisterServices,
  inputs: readonly NumberFormat[],
) {
  const formats = inputs.map((input) => parseInput(createNumberFormatSchema(localization.t), input));
  await database.transaction().execute(async (transaction) => {
    for (const format of formats) {
      await transaction
        .updateTable('numberFormats')
        .set({
          ...format,
          hasDirectionPrefix: format.hasDirectionPrefix ? 1 : 0,
          sharesSequence: format.sharesSequence ? 1 : 0,
        })
        .where('direction', '=', format.direction)
        .execute();
      await locateMatchingNumbers(transaction, format, getYear(getToday(clock)));
    }
  });
}

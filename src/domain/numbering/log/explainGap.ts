import { sql } from 'kysely';

import type { RegisterDatabase } from '../../../database/schema/registerSchema';
import { listCounters, listOverlappingCounters } from '../counters';
import { getSequenceKey, type Sequence } from '../sequences';
import type { GapLine, SerialRange } from './logLines';

async function findAssignedRange(database: RegisterDatabase, sequences: Sequence[], gap: SerialRange) {
  const { rows } = await sql<SerialRange>`
    select min(serial) as firstSerial, max(serial) as lastSerial
    from json_each(${JSON.stringify(sequences)}) cross join numberLog
    where direction = value ->> 'direction'
      and sequenceYear = value ->> 'sequenceYear'
      and sequenceCategoryCode = value ->> 'sequenceCategoryCode'
      and serial between ${gap.firstSerial} and ${gap.lastSerial}
    having count(*) > 0`.execute(database);
  return rows[0];
}

/**
 * Returns a function that turns a gap in `sequence` into lines. A sequence that continued after another
 * one has a gap where that one ran, which an auditor must be able to tell from skipped serials.
 */
export async function loadGapExplainer(database: RegisterDatabase, sequence: Sequence) {
  const sequenceKey = getSequenceKey(sequence);
  const otherSequences = listOverlappingCounters(await listCounters(database), sequence).filter(
    (counter) => getSequenceKey(counter) !== sequenceKey,
  );

  function buildLines(kind: GapLine['kind'], { firstSerial, lastSerial }: SerialRange): GapLine[] {
    if (firstSerial > lastSerial) return [];
    return [{ kind, key: `${sequenceKey}/${firstSerial}`, firstSerial, lastSerial }];
  }

  return async (gap: SerialRange): Promise<GapLine[]> => {
    const otherRange = otherSequences.length > 0 && (await findAssignedRange(database, otherSequences, gap));
    if (!otherRange) return buildLines('skipped', gap);
    return [
      ...buildLines('skipped', { ...gap, lastSerial: otherRange.firstSerial - 1 }),
      ...buildLines('otherSequence', otherRange),
      ...buildLines('skipped', { ...gap, firstSerial: otherRange.lastSerial + 1 }),
    ];
  };
}

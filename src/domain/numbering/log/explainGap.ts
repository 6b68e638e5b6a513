import { sql } from 'kysely';

import type { RegisterDatabase } from '../../../database/schema/registerSchema';
import { coversSequence } from '../counterCoverage';
import { listCounters } from '../counters';
import { joinSequenceEntries } from '../joinSequenceEntries';
import { getSequenceKey, type Sequence } from '../sequences';
import type { GapLine, SerialRange } from './logLines';

interface Gap extends SerialRange {
  /** The row id of the log entry that ends the gap. Row ids follow the order of assignment. */
  nextRowId: number;
}

/** The highest serial in `gap` that one of `sequences` had assigned when the gap arose. */
async function findLastAssignedSerial(database: RegisterDatabase, sequences: Sequence[], gap: Gap) {
  if (sequences.length === 0) return null;
  const { rows } = await sql<{ lastSerial: number | null }>`
    select max(serial) as lastSerial
    from ${joinSequenceEntries(sequences)}
    where serial between ${gap.firstSerial} and ${gap.lastSerial}
      and numberLog.rowid < ${gap.nextRowId}`.execute(database);
  return rows[0]?.lastSerial ?? null;
}

/**
 * Returns a function that turns a gap in `sequence` into lines. A sequence that continued after another
 * one has a gap where that one ran, which an auditor must be able to tell from skipped serials. The other
 * sequence accounts for every serial up to its last, including those that it skipped.
 */
export async function loadGapExplainer(database: RegisterDatabase, sequence: Sequence) {
  const sequenceKey = getSequenceKey(sequence);
  const otherSequences = (await listCounters(database)).filter(
    (counter) => coversSequence(counter, sequence) && getSequenceKey(counter) !== sequenceKey,
  );

  function buildLines(kind: GapLine['kind'], { firstSerial, lastSerial }: SerialRange): GapLine[] {
    if (firstSerial > lastSerial) return [];
    return [{ kind, key: `${sequenceKey}/${firstSerial}`, firstSerial, lastSerial }];
  }

  return async (gap: Gap): Promise<GapLine[]> => {
    const lastOtherSerial = await findLastAssignedSerial(database, otherSequences, gap);
    if (lastOtherSerial === null) return buildLines('skipped', gap);
    return [
      ...buildLines('otherSequence', { ...gap, lastSerial: lastOtherSerial }),
      ...buildLines('skipped', { ...gap, firstSerial: lastOtherSerial + 1 }),
    ];
  };
}

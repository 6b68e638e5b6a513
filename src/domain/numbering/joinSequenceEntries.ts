import { sql } from 'kysely';

import type { Sequence } from './sequences';

/**
 * A `from` clause that yields the log entries of `sequences`, each with its sequence as the JSON `value`.
 * `cross join` fixes the join order, so that each sequence is one seek in `numbersBySequence`.
 */
export function joinSequenceEntries(sequences: readonly Sequence[]) {
  return sql`json_each(${JSON.stringify(sequences)}) cross join numberLog
    on direction = value ->> 'direction'
      and sequenceYear = value ->> 'sequenceYear'
      and sequenceCategoryCode = value ->> 'sequenceCategoryCode'`;
}

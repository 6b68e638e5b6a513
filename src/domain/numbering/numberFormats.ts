import type { NumberFormatTable } from '../../database/schema/numbering';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { Direction } from '../records/record';

export interface NumberFormat {
  direction: Direction;
  /** Literal text and tokens, such as `{YEAR}-{CAT}-{SERIAL}`. */
  pattern: string;
  /** Follows the direction prefix. The editor also puts it between tokens. */
  separator: string;
  serialPadding: number;
  hasDirectionPrefix: boolean;
  /** True when all categories share a sequence although the pattern contains `{CAT}`. */
  sharesSequence: boolean;
}

export type NumberFormats = Record<Direction, NumberFormat>;

function selectFormat(rows: NumberFormatTable[], direction: Direction): NumberFormat {
  const row = rows.find((candidate) => candidate.direction === direction);
  if (!row) throw new Error(`Table numberFormats has no row for direction '${direction}'`);
  return {
    ...row,
    hasDirectionPrefix: row.hasDirectionPrefix === 1,
    sharesSequence: row.sharesSequence === 1,
  };
}

export async function getNumberFormats(database: RegisterDatabase): Promise<NumberFormats> {
  const rows = await database.selectFrom('numberFormats').selectAll().execute();
  return { in: selectFormat(rows, 'in'), out: selectFormat(rows, 'out') };
}

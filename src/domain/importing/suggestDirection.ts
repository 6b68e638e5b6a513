import type { Direction } from '../records/record';
import type { HeaderMeaning } from './headerWordings';
import type { ImportTable } from './importTable';
import { matchDirection } from './valueWordings';
import { listWords } from './wordings';

/** Positive is evidence of an incoming register. Incoming ones often have the sender's issue date too. */
const HEADER_WEIGHTS: Partial<Record<HeaderMeaning, number>> = {
  incomingNumber: 3,
  receivedDate: 3,
  sender: 2,
  senderNumber: 1,
  deadline: 1,
  outgoingNumber: -1,
  issueDate: -1,
  signer: -1,
  recipient: -2,
};

const NAME_WEIGHTS: Record<Direction, number> = { in: 2, out: -2 };

/** Words of one or two letters name a direction in a cell, but not in a title. */
function weighName(name: string): number {
  const words = listWords(name).flatMap((word) => word.match(/收文|发文|發文|^[a-z]{3,}$/g) ?? []);
  const directions = new Set(words.flatMap((word) => matchDirection(word) ?? []));
  return [...directions].reduce((total, direction) => total + NAME_WEIGHTS[direction], 0);
}

/** From the headers and the names of the sheet, its title and the file. The user confirms it. */
export function suggestDirection(table: ImportTable, fileName: string): Direction {
  const title = table.titleRows.flatMap(({ cells }) => cells).join(' ');
  const weights = [
    ...table.columns.map(
      ({ headerMatch }) => (headerMatch?.isExact && HEADER_WEIGHTS[headerMatch.meaning]) || 0,
    ),
    ...[table.name, title, fileName].map(weighName),
  ];
  return weights.reduce((total, weight) => total + weight) < 0 ? 'out' : 'in';
}

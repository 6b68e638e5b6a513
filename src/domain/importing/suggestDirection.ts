import type { Direction } from '../records/record';
import type { HeaderMeaning } from './headerWordings';
import type { ImportTable } from './importTable';
import { scoreDirectionWords } from './scoreDirectionWords';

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

/** From the headers and the names of the sheet, its title and the file. The user confirms it. */
export function suggestDirection(table: ImportTable, fileName: string): Direction {
  const title = table.titleRows.flatMap(({ cells }) => cells).join(' ');
  // The name of a sheet or file with several tables may describe another of them.
  const names = table.sharesSheet ? [title] : [table.name, title, fileName];
  const weights = [
    ...table.columns.map(
      ({ headerMatch }) => (headerMatch?.isExact && HEADER_WEIGHTS[headerMatch.meaning]) || 0,
    ),
    ...names.map(scoreDirectionWords),
  ];
  return weights.reduce((total, weight) => total + weight) < 0 ? 'out' : 'in';
}

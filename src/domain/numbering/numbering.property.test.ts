import fc from 'fast-check';

import {
  numberingOperations,
  runNumberingOperations,
  type AssignedNumber,
} from '../../../tests/support/register/numberingOperations';
import { readLogGroups } from '../../../tests/support/register/numberingSetup';
import type { TestServices } from '../../../tests/support/testServices';
import { DIRECTIONS } from '../records/record';
import { isGapLine, type LogLine } from './log/logLines';
import { getLogOutline } from './log/logSections';

/** The groups of every direction and year. A small page size puts page boundaries everywhere. */
async function readWholeLog(services: TestServices) {
  const groups = [];
  for (const direction of DIRECTIONS) {
    const outline = await getLogOutline(services.database, { direction, preferredYear: 2026 });
    for (const year of outline?.years ?? []) {
      const yearGroups = await readLogGroups(services, { direction, year, pageSize: 3 });
      groups.push(...yearGroups.map((group) => ({ ...group, direction })));
    }
  }
  return groups;
}

function listSerials(line: LogLine): number[] {
  if (!isGapLine(line)) return line.serial === null ? [] : [line.serial];
  return Array.from(
    { length: line.lastSerial - line.firstSerial + 1 },
    (_, index) => line.firstSerial + index,
  );
}

type WholeLog = Awaited<ReturnType<typeof readWholeLog>>;

function expectNoRepeatedNumber(assignedNumbers: AssignedNumber[]) {
  const numbers = assignedNumbers.map(
    ({ direction, registerNo }) => `${direction} ${registerNo.toLowerCase()}`,
  );
  expect(numbers).toEqual([...new Set(numbers)]);
}

function describeNumber({ direction, registerNo, kind, replacementNo }: Omit<AssignedNumber, 'recordId'>) {
  return `${direction} ${registerNo} ${kind} ${replacementNo}`;
}

function expectEveryNumberLogged(log: WholeLog, assignedNumbers: AssignedNumber[]) {
  const loggedNumbers = log.flatMap(({ direction, lines }) =>
    lines.flatMap((line) => (isGapLine(line) ? [] : describeNumber({ ...line, direction }))),
  );
  expect(new Set(loggedNumbers)).toEqual(new Set(assignedNumbers.map(describeNumber)));
}

/** Each serial from 1 to the last of its sequence is either a number or part of a gap, never both. */
function expectEverySerialExplained(log: WholeLog) {
  for (const sectionKey of new Set(log.map(({ section }) => section.key))) {
    const lines = log.filter(({ section }) => section.key === sectionKey).flatMap((group) => group.lines);
    const entrySerials = new Set(lines.filter((line) => !isGapLine(line)).flatMap(listSerials));
    const gapSerials = new Set(lines.filter(isGapLine).flatMap(listSerials));
    const serials = [...entrySerials, ...gapSerials].sort((left, right) => left - right);
    expect(serials).toEqual(serials.map((_, index) => index + 1));
  }
}

test('after any operations, no number was assigned twice and the log explains every serial', async () => {
  const property = fc.asyncProperty(numberingOperations, async (operations) => {
    const { services, assignedNumbers } = await runNumberingOperations(operations);
    const log = await readWholeLog(services);

    expectNoRepeatedNumber(assignedNumbers);
    expectEveryNumberLogged(log, assignedNumbers);
    expectEverySerialExplained(log);
  });
  await fc.assert(property, { seed: 2026, numRuns: 20 });
});

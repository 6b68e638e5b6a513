import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { buildSync } from 'esbuild';

import { createNodeServices } from '../../dev/standIns/nodeServices';
import { closeDatabase } from '../../src/database/openDatabase';
import { cleanUpFiles } from '../../src/domain/cleanup/cleanUpFiles';
import { checkData } from '../../src/domain/integrity/checkData';
import { openRegister } from '../../src/domain/register/openRegister';
import { ANY_AGE } from '../support/register/backupFixtures';
import { ExpectedState, type StoredState } from './expectedState';
import { OPERATION_NAMES, type OperationName, type WriterEvent } from './writerEvents';

const WRITER_TIMEOUT_MS = 120_000;
/** Below node_modules, so that the native modules resolve. */
const WRITER_BUNDLE_PATH = resolve('node_modules/.cache/crash-test', `${process.pid}.cjs`);

/** A bundle starts several times as fast as tsx, and the writer starts once for each kill. */
function bundleWriter() {
  buildSync({
    entryPoints: [join(__dirname, 'runWriter.ts')],
    outfile: WRITER_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', 'sharp'],
  });
  process.on('exit', () => rmSync(WRITER_BUNDLE_PATH));
}

/** Starts a writer, and kills it at a random moment after it starts `targetOperation`. */
async function runWriterUntilKilled(
  rootDirectory: string,
  targetOperation: OperationName,
  durationMsByOperation: Map<OperationName, number>,
): Promise<WriterEvent[]> {
  const writer = spawn(process.execPath, [WRITER_BUNDLE_PATH, rootDirectory], {
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: WRITER_TIMEOUT_MS,
  });
  const exit = once(writer, 'close');
  const events: WriterEvent[] = [];
  for await (const line of createInterface(writer.stdout)) {
    const event = JSON.parse(line) as WriterEvent;
    events.push(event);
    if (event.type === 'confirmed') durationMsByOperation.set(event.name, event.durationMs);
    const durationMs = durationMsByOperation.get(event.name);
    // The first operation is skipped, so that a targeted discard follows a completed restore.
    const isTarget = event.type === 'started' && event.name === targetOperation && events.length > 1;
    if (isTarget && durationMs !== undefined) {
      // The margin lets some kills land on the operation's last step, which is the one that commits.
      setTimeout(() => writer.kill('SIGKILL'), Math.random() * durationMs * 1.2);
    }
  }
  const [exitCode, signal] = await exit;
  assert.equal(
    signal,
    'SIGKILL',
    `The writer ended by itself with exit code ${exitCode} and signal ${signal}`,
  );
  return events;
}

/** Opens the register as a launch does, and requires a clean Check data. */
async function restartAndReadState(rootDirectory: string): Promise<StoredState> {
  const { services } = await openRegister(createNodeServices({ rootDirectory }));
  const { database } = services;
  await cleanUpFiles(services, ANY_AGE);
  assert.deepEqual(await checkData(services, ANY_AGE), [], 'Check data found problems');
  const records = await database.selectFrom('records').select(['id', 'registerNo']).execute();
  const attachments = await database.selectFrom('attachments').select('id').execute();
  await closeDatabase(database);
  return { records, attachmentIds: attachments.map(({ id }) => id) };
}

async function runCrashTest(killCount: number) {
  // After a failure the directory stays, for inspection.
  const rootDirectory = mkdtempSync(join(tmpdir(), 'register-crash-'));
  console.log(`Killing a writer ${killCount} times in ${rootDirectory}`);
  bundleWriter();
  const expectedState = new ExpectedState();
  const durationMsByOperation = new Map<OperationName, number>();
  const killCountByOperation: Record<string, number> = {};
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const targetOperation = OPERATION_NAMES[killIndex % OPERATION_NAMES.length] ?? 'save';
    const events = await runWriterUntilKilled(rootDirectory, targetOperation, durationMsByOperation);
    for (const event of events) expectedState.applyEvent(event);
    const interruptedOperation = expectedState.pendingOperation ?? 'between operations';
    killCountByOperation[interruptedOperation] = (killCountByOperation[interruptedOperation] ?? 0) + 1;
    expectedState.verifyStoredState(await restartAndReadState(rootDirectory));
    if ((killIndex + 1) % 20 === 0) console.log(`${killIndex + 1} kills passed`);
  }
  rmSync(rootDirectory, { recursive: true });
  console.table(killCountByOperation);
  console.log(
    `${expectedState.recordIdByNumber.size} numbers issued, none twice. No confirmed save was lost.`,
  );
}

const { values } = parseArgs({ options: { kills: { type: 'string', default: '200' } } });
assert.match(values.kills, /^[1-9]\d*$/, `--kills must be a positive integer, not "${values.kills}"`);
void runCrashTest(Number(values.kills));

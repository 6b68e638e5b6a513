import {
  listExportRemains,
  stubPrinter,
  writeTemporaryFile,
} from '../../../tests/support/exports/exportFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import type { StoragePath } from '../../services/files';
import { JobCancelledError, yieldToEventLoop } from '../jobs/jobControl';
import { HTML_BYTE_LIMIT } from './pdfLimits';
import { savePdf } from './savePdf';

const TIMEOUT_MS = 120_000;

const PDF = { job: { html: '<p>Text</p>', pageWidth: 595, pageHeight: 842 }, title: 'Test', recordCount: 1 };

/** Makes the next print job wait until the returned function is called. */
function holdNextJob(printToFile: ReturnType<typeof stubPrinter>) {
  let finishJob: (path: StoragePath) => void;
  printToFile.mockReturnValueOnce(new Promise((resolve) => (finishJob = resolve)));
  return (path: StoragePath) => finishJob(path);
}

async function runUntilTimeout(services) {
  jest.useFakeTimers();
  const outcome = savePdf(services, PDF, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  jest.useRealTimers();
  return outcome;
}

test('a failed render leaves no row and no file', async () => {
  const services = await createTestServices();
  stubPrinter(services).mockRejectedValueOnce(new Error('Render failed'));

  await expect(savePdf(services, PDF, {})).rejects.toThrow('Render failed');

  expect(await listExportRemains(services)).toEqual([]);
});

test('a render that does not finish times out', async () => {
  const services = await createTestServices();
  holdNextJob(stubPrinter(services));

  expect(await runUntilTimeout(services)).toMatchObject({ code: 'pdf.errors.timeout' });
});

test('a render that finishes after its timeout leaves no row and no file', async () => {
  const services = await createTestServices();
  const finishJob = holdNextJob(stubPrinter(services));
  const deletePath = jest.spyOn(services.files, 'deletePath');
  await runUntilTimeout(services);

  finishJob(await writeTemporaryFile(services));
  await yieldToEventLoop();
  await deletePath.mock.results[0]?.value;

  expect(await listExportRemains(services)).toEqual([]);
});

test('a retry succeeds after a timeout', async () => {
  const services = await createTestServices();
  holdNextJob(stubPrinter(services));
  await runUntilTimeout(services);

  await expect(savePdf(services, PDF, {})).resolves.toMatchObject({ filePath: 'exports/Test.pdf' });
});

test('a second job starts only when the first has finished', async () => {
  const services = await createTestServices();
  const printToFile = stubPrinter(services);
  const finishJob = holdNextJob(printToFile);

  const jobs = [savePdf(services, PDF, {}), savePdf(services, { ...PDF, title: 'Second' }, {})];
  await yieldToEventLoop();
  const callCountWhileHeld = printToFile.mock.calls.length;
  finishJob(await writeTemporaryFile(services));
  await Promise.all(jobs);

  expect([callCountWhileHeld, printToFile.mock.calls.length]).toEqual([1, 2]);
});

test('cancelling during the render leaves no row and no file', async () => {
  const services = await createTestServices();
  const abortController = new AbortController();
  stubPrinter(services).mockImplementationOnce(() => {
    abortController.abort();
    return writeTemporaryFile(services);
  });

  await expect(savePdf(services, PDF, { signal: abortController.signal })).rejects.toThrow(JobCancelledError);

  expect(await listExportRemains(services)).toEqual([]);
});

test('refuses HTML of more bytes than Android can load', async () => {
  const services = await createTestServices();
  const job = { ...PDF.job, html: '预'.repeat(HTML_BYTE_LIMIT / 3 + 1) };

  await expect(savePdf(services, { ...PDF, job }, {})).rejects.toMatchObject({ code: 'pdf.errors.tooLarge' });
});

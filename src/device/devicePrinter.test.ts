import '../../tests/support/device/mockDeviceStorage';

import { printToFileAsync } from 'expo-print';

import { writeModuleOutput } from '../../tests/support/device/expoFileSystemMock';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const JOB = { html: '<p>Ledger</p>', pageWidth: 841.89, pageHeight: 595.28 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: writeModuleOutput('output.pdf'), numberOfPages: 1 });
});

test('prints at a size in whole points, unaffected by the system font size', async () => {
  await devicePrinter.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: JOB.html, width: 842, height: 595, textZoom: 100 });
});

test('moves the PDF into the temporary directory', async () => {
  expect(await devicePrinter.printToFile(JOB)).toMatch(/^cache\/temporary\/.*\.pdf$/);
});

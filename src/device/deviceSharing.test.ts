import '../../tests/support/device/mockDeviceStorage';

import { viewDocument } from '@react-native-documents/viewer';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createNativeError } from '../../tests/support/device/createNativeError';
import { deviceFileViewer, deviceShareSheet } from './deviceSharing';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const FILE = { path: 'documents/exports/Año 2026.pdf', mimeType: 'application/pdf' } as const;
const ENCODED_URI = expect.stringMatching(/^file:\/\/\/.*\/exports\/A%C3%B1o%202026\.pdf$/);

test('shares a file by its encoded URI and type', async () => {
  await deviceShareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(ENCODED_URI, { mimeType: 'application/pdf' });
});

test('shares text as a message', async () => {
  await deviceShareSheet.shareText('Thank you');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Thank you' });
});

test('opens a file by its encoded URI and type', async () => {
  expect(await deviceFileViewer.openFile(FILE)).toBe('opened');
  expect(viewDocument).toHaveBeenCalledWith({ uri: ENCODED_URI, mimeType: 'application/pdf' });
});

test('reports a file type that no installed app opens', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  expect(await deviceFileViewer.openFile(FILE)).toBe('unsupported');
});

test('passes on any other viewer error', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(deviceFileViewer.openFile(FILE)).rejects.toThrow('NULL_PRESENTER');
});

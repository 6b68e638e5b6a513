import { createAppContainer } from './expoFileSystemMock';

// Import this before the adapter under test. It mocks the modules that every storage adapter uses.

jest.mock('expo-file-system', () => jest.requireActual<object>('./expoFileSystemMock'));
jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual<{ legacyModule: object }>('./expoFileSystemMock').legacyModule,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

beforeEach(createAppContainer);

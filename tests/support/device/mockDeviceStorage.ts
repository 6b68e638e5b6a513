import * as mockFileSystem from './expoFileSystemMock';

// Import this before the adapter under test. It mocks the modules that every storage adapter uses.

jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-file-system/legacy', () => mockFileSystem.legacyModule);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

beforeEach(mockFileSystem.createAppContainer);

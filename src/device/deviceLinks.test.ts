import { EventEmitter } from 'node:events';

import { deviceLinks } from './deviceLinks';

const mockEvents = new EventEmitter();
const mockState = { lastResponse: null as object | null, initialUrl: null as string | null };

function mockSubscribe(eventName: string, listener: (event: unknown) => void) {
  mockEvents.on(eventName, listener);
  return { remove: () => mockEvents.off(eventName, listener) };
}

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: (listener: () => void) => mockSubscribe('response', listener),
  clearLastNotificationResponse: () => (mockState.lastResponse = null),
  getLastNotificationResponse: () => mockState.lastResponse,
}));
jest.mock('react-native', () => ({
  Linking: { addEventListener: mockSubscribe, getInitialURL: async () => mockState.initialUrl },
}));

const DUE_URL = 'docregister://due';
const RECORD_URL = 'docregister://record/1';

function tapNotification() {
  mockState.lastResponse = { notification: { request: { content: { data: { url: DUE_URL } } } } };
  mockEvents.emit('response', mockState.lastResponse);
}

beforeEach(() => {
  Object.assign(mockState, { lastResponse: null, initialUrl: null });
  mockEvents.removeAllListeners();
});

test('returns the link that launched the app', async () => {
  mockState.initialUrl = RECORD_URL;

  expect(await deviceLinks.getInitialUrl()).toBe(RECORD_URL);
});

test('returns the link of the notification that launched the app, once', async () => {
  tapNotification();

  expect(await deviceLinks.getInitialUrl()).toBe(DUE_URL);
  expect(await deviceLinks.getInitialUrl()).toBeNull();
});

test('delivers system links and notification taps to a subscriber', () => {
  const listener = jest.fn();
  deviceLinks.subscribe(listener);

  mockEvents.emit('url', { url: RECORD_URL });
  tapNotification();

  expect(listener.mock.calls).toEqual([[RECORD_URL], [DUE_URL]]);
});

test('does not repeat a delivered tap as the initial link', async () => {
  deviceLinks.subscribe(jest.fn());

  tapNotification();

  expect(await deviceLinks.getInitialUrl()).toBeNull();
});

test('delivers nothing after unsubscribing', () => {
  const listener = jest.fn();
  deviceLinks.subscribe(listener)();

  mockEvents.emit('url', { url: RECORD_URL });
  tapNotification();

  expect(listener).not.toHaveBeenCalled();
});

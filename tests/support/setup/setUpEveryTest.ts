import { format } from 'node:util';

import { runCleanups } from '../testCleanup';

// kysely-expo imports it, but calls it only when given a file name. Tests give it a connection.
jest.mock('expo-sqlite', () => ({}));

const violations: string[] = [];

// A violation is recorded, because an error thrown at the call site could be caught by the code under test.
beforeEach(() => {
  for (const method of ['warn', 'error'] as const) {
    console[method] = (...values: unknown[]) => {
      violations.push(new Error(`console.${method}: ${format(...values)}`).stack ?? '');
    };
  }
  for (const apiName of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, apiName, {
      configurable: true,
      writable: true,
      value: function rejectNetworkUse() {
        const error = new Error(`${apiName} was called, but the app must not use the network`);
        violations.push(error.stack ?? '');
        throw error;
      },
    });
  }
});

afterEach(runCleanups);

afterEach(() => {
  if (violations.length > 0) throw new Error(violations.splice(0).join('\n\n'));
});

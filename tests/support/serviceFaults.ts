import type { CompiledQuery, DatabaseConnection, Dialect } from 'kysely';

import type { Services } from '../../src/services/services';

/** The message of an error that a test causes on purpose. */
export const INJECTED_FAILURE = 'Injected failure';

/** Replaces a service method to keep the app in its in-progress state. */
export function holdForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Replaces a service method to show the app's error state. */
export function rejectCall(): Promise<never> {
  return Promise.reject(new Error(INJECTED_FAILURE));
}

/**
 * Runs `intercept` (such as `holdForever` or `rejectCall`) before each statement that matches `pattern`.
 * Call it before `launchApp`. A held statement blocks every later one, as on a phone.
 */
export function interceptSql({ sqlite }: Services, pattern: RegExp, intercept: () => Promise<unknown>) {
  const { openDialect } = sqlite;
  sqlite.openDialect = async (path): Promise<Dialect> => {
    const dialect = await openDialect(path);
    const driver = dialect.createDriver();
    const acquireConnection = driver.acquireConnection.bind(driver);
    driver.acquireConnection = async () => {
      const connection = await acquireConnection();
      return Object.assign(Object.create(connection) as DatabaseConnection, {
        async executeQuery(query: CompiledQuery) {
          if (pattern.test(query.sql)) await intercept();
          return connection.executeQuery(query);
        },
      });
    };
    return Object.assign(dialect, { createDriver: () => driver });
  };
}

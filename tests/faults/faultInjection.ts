import type { DatabaseConnection, Driver } from 'kysely';

import type { TestAppServices } from '../support/testServices';

const INJECTED_FAILURE_MESSAGE = 'Injected failure';

export interface FaultPlan {
  /** Counted from 0, in call order. */
  operationIndex: number;
  /** Fails every later operation too, so that no clean-up code takes effect, as when the process dies. */
  isPersistent: boolean;
}

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

/**
 * Routes every database, file, image and print operation of `services` through one counter.
 * Call it before opening the register.
 */
export function installFaultInjector(services: TestAppServices) {
  let plan: FaultPlan | null = null;
  let operationNames: string[] = [];

  function interceptMethods<Target extends object>(target: Target, methodNames: (keyof Target & string)[]) {
    for (const methodName of methodNames) {
      const method = (target[methodName] as AsyncMethod).bind(target);
      const interceptedMethod: AsyncMethod = async (...parameters) => {
        const index = operationNames.push(methodName) - 1;
        const isFailing =
          plan && (plan.isPersistent ? index >= plan.operationIndex : index === plan.operationIndex);
        if (isFailing) throw new Error(INJECTED_FAILURE_MESSAGE);
        return method(...parameters);
      };
      Object.assign(target, { [methodName]: interceptedMethod });
    }
  }

  function interceptDriver(driver: Driver) {
    const interceptedConnections = new Set<DatabaseConnection>();
    const acquireConnection = driver.acquireConnection.bind(driver);
    driver.acquireConnection = async () => {
      const connection = await acquireConnection();
      if (!interceptedConnections.has(connection)) interceptMethods(connection, ['executeQuery']);
      interceptedConnections.add(connection);
      return connection;
    };
    interceptMethods(driver, ['beginTransaction', 'commitTransaction', 'rollbackTransaction', 'destroy']);
    return driver;
  }

  const { files, imageConverter, printer, sqlite, documentPicker } = services;
  const { openDialect } = sqlite;
  sqlite.openDialect = async (path) => {
    const dialect = await openDialect(path);
    const driver = interceptDriver(dialect.createDriver());
    return Object.assign(dialect, { createDriver: () => driver });
  };
  const fileMethodNames = (Object.keys(files) as (keyof typeof files)[]).filter((name) => name !== 'getUri');
  interceptMethods(files, fileMethodNames);
  interceptMethods(sqlite, ['openDialect']);
  interceptMethods(imageConverter, ['convertToJpeg']);
  interceptMethods(printer, ['printToFile']);
  interceptMethods(documentPicker, ['saveFile']);

  /** Runs `action` under `faultPlan`, and reports the operations that it attempted. */
  return async function runWithFault(faultPlan: FaultPlan | null, action: () => Promise<unknown>) {
    plan = faultPlan;
    operationNames = [];
    const [{ status }] = await Promise.allSettled([action()]);
    plan = null;
    return { hasSucceeded: status === 'fulfilled', operationNames: [...operationNames] };
  };
}

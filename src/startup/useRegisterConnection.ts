import { useEffect, useMemo, useState } from 'react';

import { closeDatabase } from '../database/openDatabase';
import { openRegister, type OpenedRegister } from '../domain/register/openRegister';
import type { AppServices } from '../domain/register/registerServices';
import type { RegisterLifecycle } from '../queries/useServices';

export type RegisterConnection =
  { state: 'opening' } | { state: 'open'; register: OpenedRegister } | { state: 'failed'; error: unknown };

function connectToRegister(appServices: AppServices): Promise<RegisterConnection> {
  return openRegister(appServices).then(
    (register) => ({ state: 'open', register }),
    (error: unknown) => ({ state: 'failed', error }),
  );
}

async function disconnectFromRegister(connection: RegisterConnection) {
  if (connection.state === 'open') await closeDatabase(connection.register.services.database);
}

/** Keeps the live register open for as long as the component is mounted. */
export function useRegisterConnection(appServices: AppServices) {
  const [connection, setConnection] = useState<RegisterConnection>({ state: 'opening' });
  const [reopenCount, setReopenCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const pendingConnection = connectToRegister(appServices);
    void pendingConnection.then((result) => isCurrent && setConnection(result));
    return () => {
      isCurrent = false;
      void pendingConnection.then(disconnectFromRegister);
    };
  }, [appServices, reopenCount]);

  const lifecycle = useMemo<RegisterLifecycle>(
    () => ({
      reopenRegister: () => {
        setConnection({ state: 'opening' });
        setReopenCount((count) => count + 1);
      },
    }),
    [],
  );

  return { connection, lifecycle };
}

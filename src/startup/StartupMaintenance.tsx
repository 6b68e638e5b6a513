import { useState } from 'react';

import { PendingPhotoRecovery } from '../components/photos/PendingPhotoRecovery';
import { cleanUpFiles } from '../domain/cleanup/cleanUpFiles';
import { useServices } from '../queries/useServices';

/** Recovers a pending camera result first, because the cleanup would take it for a stale temporary file. */
export function StartupMaintenance({ isNewRegister }: { isNewRegister: boolean }) {
  const services = useServices();
  const [launchedAtMs] = useState(() => services.clock.getNow().getTime());

  function startCleanup() {
    if (isNewRegister) return;
    // A failure costs only disk space, and the next launch tries again.
    cleanUpFiles(services, { modifiedBeforeMs: launchedAtMs }).catch(() => undefined);
  }

  return <PendingPhotoRecovery onFinished={startCleanup} />;
}

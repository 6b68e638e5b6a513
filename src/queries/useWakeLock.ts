import { useEffect, useId } from 'react';

import { useAppServices } from './useServices';

/** Keeps the screen on. Once it locks, iOS suspends the app and Android stops the timers that a job yields to. */
export function useWakeLock({ isEnabled }: { isEnabled: boolean }) {
  const { system } = useAppServices();
  const lockId = useId();
  useEffect(() => {
    if (!isEnabled) return;
    system.acquireWakeLock(lockId);
    return () => system.releaseWakeLock(lockId);
  }, [isEnabled, lockId, system]);
}

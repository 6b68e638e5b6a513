import type { ReactNode } from 'react';

import { useNeedsNumberConfirmation } from '../../queries/restore';
import { LoadingState } from '../../ui/LoadingState';
import { NextNumberConfirmation } from './NextNumberConfirmation';

/**
 * After a restore, withholds the app until the next numbers are confirmed, so that no link or draft
 * issues a number first. A failed read lets the app through: Restore has to stay reachable.
 */
export function RestoreGate({ children }: { children: ReactNode }) {
  const { data: needsConfirmation, isFetched } = useNeedsNumberConfirmation();
  if (!isFetched) return <LoadingState />;
  return needsConfirmation ? <NextNumberConfirmation /> : children;
}

import { useState } from 'react';

import { checkData } from '../domain/integrity/checkData';
import { useJob } from './useJob';
import { useRegisterMutation } from './useRegisterMutation';
import { useAppServices } from './useServices';

export function useCheckData() {
  const { clock } = useAppServices();
  const [openedAtMs] = useState(() => clock.getNow().getTime());
  const { startJob, ...job } = useJob();
  const mutation = useRegisterMutation((services) =>
    checkData(services, { modifiedBeforeMs: openedAtMs }, startJob()),
  );
  return { ...mutation, ...job };
}

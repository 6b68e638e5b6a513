import { checkData } from '../domain/integrity/checkData';
import { useJob } from './useJob';
import { useRegisterMutation } from './useRegisterMutation';

export function useCheckData() {
  const { startJob, ...job } = useJob();
  const mutation = useRegisterMutation((services) =>
    checkData(services, { modifiedBeforeMs: services.clock.getNow().getTime() }, startJob()),
  );
  return { ...mutation, ...job };
}

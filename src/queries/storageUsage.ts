import { getStorageUsage } from '../domain/register/storageUsage';
import { useRegisterQuery } from './useRegisterQuery';

export function useStorageUsage() {
  return useRegisterQuery(['storageUsage'], getStorageUsage);
}

import { getSettings, saveTextSetting } from '../domain/settings/settings';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';

export function useSettings() {
  return useRegisterQuery(['settings'], ({ database }) => getSettings(database));
}

export function useSaveTextSetting() {
  return useRegisterMutation(saveTextSetting);
}

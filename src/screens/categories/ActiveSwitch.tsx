import { useLocalization } from '../../i18n/useLocalization';
import { SwitchRow } from '../../ui/SwitchRow';

interface ActiveSwitchProps {
  isActive: boolean;
  isLastActive: boolean;
  onChange: (isActive: boolean) => void;
}

export function ActiveSwitch({ isActive, isLastActive, onChange }: ActiveSwitchProps) {
  const { t } = useLocalization();
  return (
    <SwitchRow
      title={t('categories.active')}
      subtitle={t(isLastActive ? 'categories.errors.lastActive' : 'categories.switchHint')}
      isOn={isActive}
      isDisabled={isLastActive}
      onChange={onChange}
    />
  );
}

import { useLocalization } from '../../i18n/useLocalization';
import { Pill } from '../../ui/Pill';

interface FilterPillProps {
  name: string;
  /** The chosen value, which replaces the name. */
  value: string | undefined;
  onPress: () => void;
  onClear: () => void;
}

export function FilterPill({ name, value, onPress, onClear }: FilterPillProps) {
  const { t } = useLocalization();
  return (
    <Pill
      label={value ?? name}
      spokenLabel={value && t('ledger.filters.spokenValue', { name, value })}
      isSelected={value !== undefined}
      opensSheet
      onPress={onPress}
      onClear={onClear}
    />
  );
}

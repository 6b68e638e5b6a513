import type { SuggestionQuery } from '../../domain/suggestions/listSuggestions';
import { useLocalization } from '../../i18n/useLocalization';
import { useSuggestions } from '../../queries/suggestions';
import { Pill, PillRow } from '../../ui/Pill';

interface SuggestionChipsProps extends SuggestionQuery {
  onSelect: (value: string) => void;
}

/** Values from earlier records that match what is typed. Renders nothing when there are none. */
export function SuggestionChips({ field, text, onSelect }: SuggestionChipsProps) {
  const { t } = useLocalization();
  const { data: values = [] } = useSuggestions({ field, text });
  if (values.length === 0) return null;
  return (
    <PillRow>
      {values.map((value) => (
        <Pill
          key={value}
          label={value}
          spokenLabel={t('records.useSuggestion', { value })}
          onPress={() => onSelect(value)}
        />
      ))}
    </PillRow>
  );
}

import { StyleSheet, View } from 'react-native';

import type { SuggestionQuery } from '../../domain/suggestions/listSuggestions';
import { useLocalization } from '../../i18n/useLocalization';
import { useSuggestions } from '../../queries/suggestions';
import { Pill, PillRow } from '../../ui/Pill';
import { spacing } from '../../ui/tokens';

interface SuggestionChipsProps extends SuggestionQuery {
  onSelect: (value: string) => void;
}

/** Values from earlier records that match what is typed. Renders nothing when there are none. */
export function SuggestionChips({ field, text, onSelect }: SuggestionChipsProps) {
  const { t } = useLocalization();
  const { data: values = [] } = useSuggestions({ field, text });
  if (values.length === 0) return null;
  return (
    <View style={styles.chips}>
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
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: spacing.xs } });

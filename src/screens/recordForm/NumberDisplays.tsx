import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NumberStamp } from '../../components/NumberStamp';
import { REGISTER_NO_LIMIT } from '../../domain/numbering/numberKey';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import type { RecordFormControl } from './recordFormControl';

interface NumberRowProps {
  label: string;

  /** Undefined while it loads. */
  registerNo: string | undefined;
  isPreview: boolean;
}

export function NumberRow({ label, registerNo, isPreview }: NumberRowProps) {
  const { t } = useLocalization();
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        {isPreview && (
          <Text variant="caption" color="textTertiary">
            {t('form.number.assignedOnSave')}
          </Text>
        )}
      </View>
      {registerNo !== undefined && (
        <NumberStamp registerNo={registerNo} appearance={isPreview ? 'preview' : 'assigned'} />
      )}
    </View>
  );
}

export function ManualNumberField({ form, label }: { form: RecordFormControl; label: string }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'manualNumber' });
  return (
    <Card>
      <TextField
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={error?.message}
        limit={REGISTER_NO_LIMIT}
        variant="number"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  labels: { flexGrow: 1, flexShrink: 1 },
});

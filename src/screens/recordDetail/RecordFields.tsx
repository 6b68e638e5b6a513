import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { describeFields, type FieldDescription } from './describeFields';

function FieldRow({ label, icon, value, isOverdue = false }: FieldDescription) {
  const { t } = useLocalization();
  const text = value || t('common.notSet');
  const regularColor = value ? 'textPrimary' : 'textTertiary';
  return (
    <View
      accessible
      aria-label={t('detail.fieldLabel', { label, value: text })}
      style={[rowStyles.row, styles.row]}
    >
      <View style={styles.icon}>
        <Icon glyph={icon} size={18} color="textTertiary" />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text
          selectable
          variant={isOverdue ? 'bodyMedium' : 'body'}
          color={isOverdue ? 'danger' : regularColor}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function RecordFields({ record, today }: { record: RegisterRecord; today: CalendarDate }) {
  const fields = describeFields(useLocalization(), record, today);
  return (
    <Card>
      {fields.map((field) => (
        <FieldRow key={field.label} {...field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 9 },
  icon: { paddingTop: 11 },
  texts: { flex: 1 },
});

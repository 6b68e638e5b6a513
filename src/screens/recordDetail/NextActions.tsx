import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Reply from 'lucide-react-native/icons/reply';
import { StyleSheet, View } from 'react-native';

import type { RecordStatus, RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';

const NEXT_STEPS = {
  pending: { status: 'in_progress', icon: Play },
  in_progress: { status: 'completed', icon: Check },
  completed: { status: 'archived', icon: Archive },
  archived: null,
} as const;

export function hasNextActions({ direction, status }: RegisterRecord): boolean {
  return direction === 'in' || NEXT_STEPS[status] !== null;
}

interface NextActionsProps {
  record: RegisterRecord;
  onSelectStatus: (status: RecordStatus) => void;
}

export function NextActions({ record, onSelectStatus }: NextActionsProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const nextStep = NEXT_STEPS[record.status];
  return (
    <View style={styles.actions}>
      {record.direction === 'in' && (
        <Button
          label={t('detail.reply')}
          icon={Reply}
          variant="secondary"
          onPress={() => navigation.navigate('RecordForm', { mode: 'reply', incomingRecordId: record.id })}
          style={styles.reply}
        />
      )}
      {nextStep && (
        <Button
          label={t(`detail.status.next.${nextStep.status}`)}
          icon={nextStep.icon}
          onPress={() => onSelectStatus(nextStep.status)}
          style={styles.nextStep}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reply: { flexGrow: 1, paddingHorizontal: spacing.md },
  nextStep: { flexGrow: 5, flexShrink: 1, paddingHorizontal: spacing.md },
});

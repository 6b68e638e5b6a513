import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Reply from 'lucide-react-native/icons/reply';

import type { RecordStatus, RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';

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
    <ButtonRow>
      {record.direction === 'in' && (
        <Button
          label={t('detail.reply')}
          icon={Reply}
          variant="secondary"
          onPress={() => navigation.navigate('RecordForm', { mode: 'reply', incomingRecordId: record.id })}
        />
      )}
      {nextStep && (
        <Button
          label={t(`detail.status.next.${nextStep.status}`)}
          icon={nextStep.icon}
          onPress={() => onSelectStatus(nextStep.status)}
        />
      )}
    </ButtonRow>
  );
}

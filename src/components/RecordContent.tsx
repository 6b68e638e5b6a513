import { useNavigation } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import type { RemovedNumber } from '../domain/numbering/findRemovedNumber';
import type { RegisterRecord } from '../domain/records/record';
import { useLocalization } from '../i18n/useLocalization';
import { useRemovedNumber } from '../queries/numberLog';
import { useRecord } from '../queries/records';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from './QueryContent';

function UnknownRecordMessage({ removedNumber }: { removedNumber: RemovedNumber | null }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const cause = removedNumber?.state ?? 'absent';
  return (
    <EmptyState
      icon={FileQuestionMark}
      title={t(`detail.unknown.${cause}.title`)}
      description={t(`detail.unknown.${cause}.description`, { registerNo: removedNumber?.registerNo ?? '' })}
    >
      <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

function UnknownRecord({ recordId }: { recordId: string }) {
  return (
    <QueryContent query={useRemovedNumber(recordId)}>
      {(removedNumber) => <UnknownRecordMessage removedNumber={removedNumber} />}
    </QueryContent>
  );
}

interface RecordContentProps {
  recordId: string;
  children: (record: RegisterRecord) => ReactNode;
}

/** Shows a screen about one record, or why the record is absent: a printed label can outlive it. */
export function RecordContent({ recordId, children }: RecordContentProps) {
  return (
    <QueryContent query={useRecord(recordId)}>
      {(record) => (record ? children(record) : <UnknownRecord recordId={recordId} />)}
    </QueryContent>
  );
}

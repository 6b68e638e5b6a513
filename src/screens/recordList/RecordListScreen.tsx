import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';

import { ExportJobSheet } from '../../components/exports/ExportJobSheet';
import { useExportJob } from '../../components/exports/useExportJob';
import { CountedRecordList } from '../../components/recordList/CountedRecordList';
import { useScreenHeader } from '../../components/useScreenHeader';
import { exportBoxListPdf } from '../../domain/archive/exportBoxListPdf';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../queries/useToday';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

function BoxListButton({ archiveLocation }: { archiveLocation: string }) {
  const { t } = useLocalization();
  const exportJob = useExportJob();
  return (
    <>
      <Button
        label={t('archive.boxList.action')}
        icon={FileText}
        variant="secondary"
        onPress={() =>
          exportJob.start((services, control) => exportBoxListPdf(services, { archiveLocation }, control))
        }
      />
      <ExportJobSheet job={exportJob} />
    </>
  );
}

/** The records behind an overview figure, or in one archive location. */
export function RecordListScreen({ route }: ScreenProps<'RecordList'>) {
  const { title, filter } = route.params;
  const { t } = useLocalization();
  const today = useToday();
  useScreenHeader({ title });
  return (
    <CountedRecordList
      filter={filter}
      today={today}
      header={filter.archiveLocation ? <BoxListButton archiveLocation={filter.archiveLocation} /> : undefined}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('ledger.list.emptyTitle')}
          description={t('ledger.list.emptyDescription')}
        />
      }
    />
  );
}

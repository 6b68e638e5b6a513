import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';

import { describeError } from '../../domain/errors/domainError';
import type { ExportFile } from '../../domain/exports/exportFile';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../queries/useToday';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { Sheet } from '../../ui/Sheet';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { JobProgressView } from '../JobProgressView';
import { describeExportFile, EXPORT_FORMAT_ICONS } from './exportFileAppearance';
import { useExportFileActions } from './useExportFileActions';
import type { ExportJob } from './useExportJob';

interface ExportFailureProps {
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

function ExportFailure({ error, onRetry, onClose }: ExportFailureProps) {
  const { t } = useLocalization();
  const description = describeError(t, error, 'exporting.job.failed');
  useAnnouncement(description);
  return (
    <Message
      icon={CircleAlert}
      tone="danger"
      title={t('exporting.job.failedTitle')}
      description={description}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Message>
  );
}

function ExportResult({ exportFile, onClose }: { exportFile: ExportFile; onClose: () => void }) {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const { openFile, shareFile } = useExportFileActions();
  const title = t('exporting.job.finishedTitle');
  useAnnouncement(title);
  return (
    <Message icon={CircleCheck} tone="success" title={title} description={t('exporting.job.finishedMessage')}>
      <Card>
        <ListRow
          title={exportFile.title}
          subtitle={describeExportFile(localization, exportFile, today)}
          leading={<IconTile glyph={EXPORT_FORMAT_ICONS[exportFile.format]} size="medium" />}
        />
      </Card>
      <Button label={t('exporting.open')} icon={Eye} onPress={() => openFile(exportFile)} />
      <Button
        label={t('common.share')}
        icon={Share}
        variant="secondary"
        onPress={() => shareFile(exportFile)}
      />
      <Button label={t('common.done')} variant="plain" onPress={onClose} />
    </Message>
  );
}

export function ExportJobSheet({ job: { isOpen, state, dismiss } }: { job: ExportJob }) {
  const { t } = useLocalization();
  return (
    <Sheet isOpen={isOpen} onClose={dismiss}>
      {state.status === 'running' && (
        <JobProgressView
          title={t('exporting.job.runningTitle')}
          description={t('exporting.job.runningMessage')}
          progress={state.progress}
          onCancel={dismiss}
        />
      )}
      {state.status === 'failed' && (
        <ExportFailure error={state.error} onRetry={state.retry} onClose={dismiss} />
      )}
      {state.status === 'finished' && <ExportResult exportFile={state.exportFile} onClose={dismiss} />}
    </Sheet>
  );
}

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { countAllRecords } from '../../domain/backup/registerSummary';
import { useLocalization } from '../../i18n/useLocalization';
import type { RestoreController, RestorePreview } from '../../queries/restore';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FailureNotice } from '../FailureNotice';
import { ProgressScreen } from '../ProgressScreen';
import { RestoreAssurances } from './RestoreAssurances';
import { RestoreComparison } from './RestoreComparison';

interface RestoreProps {
  restore: RestoreController;
  source: 'backup' | 'replacedData';
}

export function RestoreFailureNotice({ error }: { error: Error | null }) {
  const { t } = useLocalization();
  return (
    <FailureNotice
      error={error}
      title={t('backup.restore.failedTitle')}
      fallbackKey="backup.restore.failed"
    />
  );
}

function LossWarning({ preview: { staged, currentSummary } }: { preview: RestorePreview }) {
  const { t } = useLocalization();
  if (!currentSummary) return <Notice tone="warning" message={t('backup.restore.currentUnreadable')} />;
  const count = countAllRecords(currentSummary) - countAllRecords(staged.summary);
  return count > 0 ? <Notice tone="warning" message={t('backup.restore.fewerRecords', { count })} /> : null;
}

function RestoreConfirmation({ restore, source, preview }: RestoreProps & { preview: RestorePreview }) {
  const { t } = useLocalization();
  const title = t(`backup.restore.sources.${source}.question`);
  useAnnouncement(title);
  const footer = (
    <>
      <RestoreFailureNotice error={restore.commit.error} />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={restore.cancelRestore} />
        <Button label={t('backup.restore.confirm')} onPress={restore.commit.mutate} />
      </ButtonRow>
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Message icon={ShieldCheck} tone="success" title={title} description={t('backup.restore.verified')} />
      <LossWarning preview={preview} />
      <RestoreComparison preview={preview} sourceName={t(`backup.restore.sources.${source}.name`)} />
      <RestoreAssurances isRegisterReadable={preview.currentSummary !== null} />
    </ScrollScreen>
  );
}

/** Shows `children` until a restore starts, then its progress and its question in their place. */
export function RestoreSteps({ restore, source, children }: RestoreProps & { children: ReactNode }) {
  const { t } = useLocalization();
  const { staging, commit, progress, cancelRestore } = restore;
  if (commit.isPending || commit.isSuccess) {
    return <ProgressScreen icon={ArchiveRestore} title={t('backup.restore.committing')} progress={null} />;
  }
  if (staging.isPending) {
    const title = t(`backup.restore.sources.${source}.checking`);
    return (
      <ProgressScreen icon={ArchiveRestore} title={title} progress={progress} onCancel={cancelRestore} />
    );
  }
  return staging.data ? (
    <RestoreConfirmation restore={restore} source={source} preview={staging.data} />
  ) : (
    children
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { FailureNotice } from '../../components/FailureNotice';
import { useConfirmation } from '../../components/useDialogs';
import type { ImportResult } from '../../domain/importing/importRecords';
import { selectNextTable } from '../../domain/importing/importSession';
import type { ImportPlan } from '../../domain/importing/planImport';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useToast } from '../../ui/Toast';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { OutcomeCard } from './OutcomeCard';
import type { StepProps } from './stepProps';

interface ResultStepProps extends StepProps {
  plan: ImportPlan;
  result: ImportResult;
  onOpenLedger: () => void;
}

export function ResultStep({ flow, session, plan, result, onOpenLedger }: ResultStepProps) {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const count = result.recordIds.length;
  const title = t('importing.result.title', { count });
  const nextSession = selectNextTable(session);
  useAnnouncement(title);

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('importing.result.undoTitle'),
      message: t('importing.result.undoMessage', { count }),
      confirmLabel: t('importing.result.undo'),
      isDestructive: true,
    });
    if (isConfirmed)
      flow.startUndo(session, { result, onUndone: () => showToast(t('importing.result.undone')) });
  }

  const footer = (
    <>
      <FailureNotice error={flow.error} fallbackKey="common.errors.unexpected" />
      <ButtonRow>
        {nextSession && (
          <Button
            label={t('importing.result.anotherSheet')}
            variant="secondary"
            onPress={() => flow.updateSession(nextSession)}
          />
        )}
        <Button label={t('importing.result.openLedger')} onPress={onOpenLedger} />
      </ButtonRow>
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Message
        icon={CircleCheck}
        tone="success"
        title={title}
        description={t('importing.result.description')}
      />
      <OutcomeCard session={session} plan={plan} />
      <Button label={t('importing.result.undo')} variant="plain" icon={Undo2} onPress={confirmUndo} />
    </ScrollScreen>
  );
}

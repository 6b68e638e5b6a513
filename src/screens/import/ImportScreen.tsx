import { usePreventRemove } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { ProgressScreen } from '../../components/ProgressScreen';
import { useScreenHeader } from '../../components/useScreenHeader';
import { goToPreviousStep } from '../../domain/importing/importSession';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useImportFlow, type ImportFlow } from '../../queries/importing';
import { HeaderButton } from '../../ui/HeaderButton';
import { ColumnsStep } from './ColumnsStep';
import { EncodingStep } from './EncodingStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';
import { SheetStep } from './SheetStep';
import { StartStep } from './StartStep';

function CurrentStep({ flow, onOpenLedger }: { flow: ImportFlow; onOpenLedger: () => void }) {
  const { session, encodingChoices } = flow;
  if (encodingChoices) return <EncodingStep flow={flow} choices={encodingChoices} />;
  if (!session) return <StartStep flow={flow} />;
  const { step } = session;
  const props = { flow, session };
  switch (step.name) {
    case 'sheet':
      return <SheetStep {...props} />;
    case 'columns':
      return <ColumnsStep {...props} />;
    case 'questions':
      return <QuestionsStep {...props} analysis={step.analysis} />;
    case 'preview':
      return <PreviewStep {...props} plan={step.plan} />;
    case 'result':
      return <ResultStep {...props} plan={step.plan} result={step.result} onOpenLedger={onOpenLedger} />;
  }
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useLocalization();
  const flow = useImportFlow();
  const { session, activity } = flow;
  const isBetweenSteps = session ? session.step.name !== 'result' : flow.encodingChoices !== null;
  const canCancel = activity === 'checking' || activity === 'importing';

  useScreenHeader({
    title: t('importing.title'),
    right: isBetweenSteps && !activity && (
      <HeaderButton label={t('common.close')} onPress={() => navigation.popToTop()} />
    ),
  });

  // Going back stops a running job, or else returns to the previous step.
  usePreventRemove(isBetweenSteps || activity === 'undoing', ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (activity) flow.cancelActivity();
    else flow.updateSession(session && goToPreviousStep(session));
  });

  function openLedger() {
    navigation.popTo('Tabs', { screen: 'Ledger', params: { direction: session?.settings.direction } });
  }

  // A change on the preview plans again behind it, which keeps the scroll position.
  const showsProgressScreen =
    activity !== null && !(activity === 'checking' && session?.step.name === 'preview');
  return showsProgressScreen ? (
    <ProgressScreen
      icon={FileSpreadsheet}
      title={t(`importing.activities.${activity}`)}
      progress={flow.progress}
      onCancel={canCancel ? flow.cancelActivity : undefined}
    />
  ) : (
    <CurrentStep flow={flow} onOpenLedger={openLedger} />
  );
}

import { FailureNotice } from '../../components/FailureNotice';
import { selectNextTable } from '../../domain/importing/importSession';
import type { ImportPlan } from '../../domain/importing/planImport';
import type { Translate } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { OutcomeCard } from './OutcomeCard';
import { PlannedRecordRow } from './PlannedRecordRow';
import { PreviewOptions } from './PreviewOptions';
import { StepHeading } from './StepHeading';
import type { StepProps } from './stepProps';
import { TextFormatSection } from './TextFormatSection';

const SHOWN_RECORD_COUNT = 3;
const SHOWN_CATEGORY_COUNT = 12;

function describePlan(t: Translate, { records, reports }: ImportPlan) {
  if (records.length > 0) {
    return {
      title: t('importing.preview.title', { count: records.length }),
      description: t('importing.preview.description'),
    };
  }
  const isAllPresent = reports.present.length > 0 && reports.rejected.length === 0;
  return {
    title: t('importing.preview.nothingTitle'),
    description: t(isAllPresent ? 'importing.preview.nothingNew' : 'importing.preview.nothingValid'),
  };
}

function listEffects(
  t: Translate,
  { automaticNumberCount, nonconformingNumberCount, newCategories }: ImportPlan,
) {
  const shownCodes = newCategories.slice(0, SHOWN_CATEGORY_COUNT).map(({ code }) => code);
  const codes = [...shownCodes, ...(newCategories.length > SHOWN_CATEGORY_COUNT ? ['…'] : [])].join(', ');
  const effects = [
    { key: 'automaticNumbers', count: automaticNumberCount },
    { key: 'nonconformingNumbers', count: nonconformingNumberCount },
    { key: 'newCategories', count: newCategories.length },
  ] as const;
  return effects
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`importing.preview.${key}`, { count, codes }));
}

function PreviewFooter({ flow, session, plan }: StepProps & { plan: ImportPlan }) {
  const { t } = useLocalization();
  const count = plan.records.length;
  if (flow.activity) {
    const progress = flow.progress ?? { completedCount: 0, totalCount: 1 };
    return (
      <>
        <ProgressBar label={t('importing.activities.checking')} {...progress} />
        <Button label={t('common.cancel')} variant="secondary" onPress={flow.cancelActivity} />
      </>
    );
  }
  if (count === 0) {
    const nextSession = selectNextTable(session);
    const label = t(nextSession ? 'importing.result.anotherSheet' : 'importing.preview.anotherFile');
    return <Button label={label} variant="secondary" onPress={() => flow.updateSession(nextSession)} />;
  }
  return (
    <Button
      label={t('importing.preview.import', { count })}
      onPress={() => flow.startImport(session, plan)}
    />
  );
}

export function PreviewStep(props: StepProps & { plan: ImportPlan }) {
  const { flow, session, plan } = props;
  const { t } = useLocalization();
  const effects = listEffects(t, plan);
  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice error={flow.error} fallbackKey="common.errors.unexpected" />
          <PreviewFooter {...props} />
        </>
      }
    >
      <StepHeading stepName="preview" {...describePlan(t, plan)} />
      <OutcomeCard session={session} plan={plan} />
      <PreviewOptions {...props} />
      {effects.length > 0 && <Notice message={effects.join('\n\n')} />}
      {plan.records.length > 0 && (
        <Section title={t('importing.preview.firstRecords')}>
          <Card>
            {plan.records.slice(0, SHOWN_RECORD_COUNT).map((record) => (
              <PlannedRecordRow key={record.rowNumber} record={record} />
            ))}
          </Card>
        </Section>
      )}
      <TextFormatSection flow={flow} session={session} />
    </ScrollScreen>
  );
}

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  countOpenQuestions,
  type StatusQuestion,
  type ValueAnalysis,
} from '../../domain/importing/analyzeValues';
import type { ImportSettings } from '../../domain/importing/importSettings';
import type { ImportedStatus } from '../../domain/importing/valueWordings';
import { RECORD_STATUSES } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SectionTitle } from '../../ui/Section';
import { screenContent, spacing } from '../../ui/tokens';
import { useSheet } from '../../ui/useSheet';
import { ContinueFooter } from './ContinueFooter';
import { DateQuestionSection } from './DateQuestionSection';
import { StepHeading } from './StepHeading';
import type { StepProps } from './stepProps';

/** The status words that the open sheet answers. */
interface StatusPrompt {
  title: string;
  questions: StatusQuestion[];
  answer?: ImportedStatus;
}

export function QuestionsStep({ flow, session, analysis }: StepProps & { analysis: ValueAnalysis }) {
  const { t } = useLocalization();
  const { dateOrders, statusAnswers } = session.settings;
  const { dateQuestions, statusQuestions } = analysis;
  const [prompt, setPrompt] = useState<StatusPrompt>({ title: '', questions: [] });
  const statusSheet = useSheet();
  const openCount = countOpenQuestions(analysis, session.settings);
  const openStatusQuestions = statusQuestions.filter(({ wordingKey }) => !statusAnswers.has(wordingKey));
  const statusOptions = [
    ...RECORD_STATUSES.map((value) => ({ value, label: t(`common.statuses.${value}`) })),
    { value: 'voided' as const, label: t('common.voided') },
  ];

  function updateSettings(changes: Partial<ImportSettings>) {
    flow.updateSession({ ...session, settings: { ...session.settings, ...changes } });
  }

  function askForStatus(nextPrompt: StatusPrompt) {
    setPrompt(nextPrompt);
    statusSheet.open();
  }

  function answerStatus(status: ImportedStatus | undefined) {
    if (!status) return;
    const answers = prompt.questions.map(({ wordingKey }) => [wordingKey, status] as const);
    updateSettings({ statusAnswers: new Map([...statusAnswers, ...answers]) });
  }

  function renderStatusQuestion({ item: question, index }: { item: StatusQuestion; index: number }) {
    const answer = statusAnswers.get(question.wordingKey);
    return (
      <CardSegment isFirst={index === 0} isLast={index === statusQuestions.length - 1}>
        <ListRow
          title={question.word}
          subtitle={t('importing.rowCount', { count: question.rowCount })}
          value={
            statusOptions.find(({ value }) => value === answer)?.label ?? t('importing.questions.choose')
          }
          onPress={() => askForStatus({ title: question.word, questions: [question], answer })}
        />
      </CardSegment>
    );
  }

  const allRemainingLabel = t('importing.questions.allRemaining');
  const header = (
    <View style={styles.header}>
      <StepHeading
        stepName="columns"
        title={t('importing.questions.title')}
        description={t('importing.questions.description')}
      />
      {dateQuestions.map((question) => (
        <DateQuestionSection
          key={question.column.index}
          question={question}
          answer={dateOrders[question.column.index]}
          onAnswer={(order) =>
            updateSettings({ dateOrders: { ...dateOrders, [question.column.index]: order } })
          }
        />
      ))}
      {statusQuestions.length > 0 && <SectionTitle>{t('importing.questions.statusTitle')}</SectionTitle>}
      {openStatusQuestions.length > 1 && (
        <Button
          label={allRemainingLabel}
          variant="secondary"
          size="small"
          onPress={() => askForStatus({ title: allRemainingLabel, questions: openStatusQuestions })}
        />
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <FlatList
        data={statusQuestions}
        keyExtractor={({ wordingKey }) => wordingKey}
        renderItem={renderStatusQuestion}
        ListHeaderComponent={header}
        contentContainerStyle={screenContent}
      />
      <BottomBar>
        <ContinueFooter
          error={flow.error}
          disabledReason={
            openCount > 0 ? t('importing.questions.remaining', { count: openCount }) : undefined
          }
          onContinue={() => flow.startReview(session)}
        />
      </BottomBar>
      <OptionSheet<ImportedStatus | undefined>
        controller={statusSheet}
        title={prompt.title}
        options={statusOptions}
        value={prompt.answer}
        onSelect={answerStatus}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});

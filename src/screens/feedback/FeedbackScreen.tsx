import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useErrorDialog } from '../../components/useDialogs';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  createFeedbackSchema,
  FEEDBACK_TEXT_LIMIT,
  shareFeedback,
  type Feedback,
  type FeedbackInput,
} from '../../domain/feedback/feedback';
import { useLocalization } from '../../i18n/useLocalization';
import { useSaveFeedback } from '../../queries/feedback';
import { useServices } from '../../queries/useServices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { useToast } from '../../ui/Toast';
import { FeedbackHistory } from './FeedbackHistory';
import { RatingField } from './RatingStars';

export function FeedbackScreen() {
  const { t } = useLocalization();
  const services = useServices();
  const showError = useErrorDialog();
  const showToast = useToast();
  const saveFeedback = useSaveFeedback();
  const { control, handleSubmit, reset, formState } = useForm<FeedbackInput>({
    defaultValues: { text: '', rating: null },
    resolver: zodResolver(createFeedbackSchema(t)),
  });
  useScreenHeader({ title: t('settings.feedback.title') });
  useUnsavedChangesGuard({ hasUnsavedChanges: formState.isDirty });

  function openShareSheet(feedback: Feedback) {
    shareFeedback(services, feedback).catch((error: unknown) =>
      showError(error, { fallbackKey: 'settings.feedback.shareFailed' }),
    );
  }

  function finishSending(feedback: Feedback) {
    reset();
    Keyboard.dismiss();
    showToast(t('settings.feedback.saved'));
    openShareSheet(feedback);
  }

  const submitForm = handleSubmit((input) => saveFeedback.mutate(input, { onSuccess: finishSending }));

  return (
    <ScrollScreen
      footer={
        <>
          <SaveErrorNotice error={saveFeedback.error} />
          <Button
            label={t('settings.feedback.send')}
            icon={Send}
            isBusy={saveFeedback.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Section footer={t('settings.feedback.explanation')}>
        <Card>
          <FormTextField
            control={control}
            name="text"
            label={t('settings.feedback.textLabel')}
            placeholder={t('settings.feedback.textPlaceholder')}
            limit={FEEDBACK_TEXT_LIMIT}
            multiline
            minLineCount={5}
          />
          <Controller
            control={control}
            name="rating"
            render={({ field }) => <RatingField value={field.value} onChange={field.onChange} />}
          />
        </Card>
      </Section>
      <FeedbackHistory onShare={openShareSheet} />
    </ScrollScreen>
  );
}

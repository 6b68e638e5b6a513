import { useNavigationState } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useState } from 'react';

import { QueryContent } from '../../components/QueryContent';
import type { Draft } from '../../domain/drafts/drafts';
import { startFollowingDraft, type FormRequest } from '../../domain/drafts/startDraft';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useStartingDraft } from '../../queries/drafts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { RecordForm } from './RecordForm';
import { SavedRecordBanner } from './SavedRecordBanner';

interface FormSequenceProps {
  request: FormRequest;
  /** Read once: a later refetch must not replace what the user has typed. */
  startingDraft: Draft | null;
  onBack: () => void;
}

/** The first form, then a new one after each "Save and add another". */
function FormSequence({ request, startingDraft, onBack }: FormSequenceProps) {
  const { t } = useLocalization();
  const [firstDraft] = useState(startingDraft);
  const [savedRecord, setSavedRecord] = useState<RegisterRecord | null>(null);

  if (!firstDraft) {
    return (
      <EmptyState
        icon={FileQuestionMark}
        title={t('detail.unknown.absent.title')}
        description={t('records.errors.notFound')}
      >
        <Button label={t('common.goBack')} onPress={onBack} />
      </EmptyState>
    );
  }
  if (savedRecord) {
    return (
      <RecordForm
        key={savedRecord.id}
        draft={startFollowingDraft(savedRecord)}
        banner={<SavedRecordBanner record={savedRecord} />}
        onAddAnother={setSavedRecord}
      />
    );
  }
  return (
    <RecordForm
      draft={firstDraft}
      banner={request.mode === 'resumeDraft' && <Notice tone="accent" message={t('form.draftRestored')} />}
      focusesTitle={request.mode === 'create'}
      onAddAnother={setSavedRecord}
    />
  );
}

function FormLoader({ request, onBack }: Omit<FormSequenceProps, 'startingDraft'>) {
  return (
    <QueryContent query={useStartingDraft(request)} keepsStaleData>
      {(draft) => <FormSequence request={request} startingDraft={draft} onBack={onBack} />}
    </QueryContent>
  );
}

export function RecordFormScreen({ navigation, route }: ScreenProps<'RecordForm'>) {
  const { t } = useLocalization();
  // There is one stored draft, so a second form would overwrite the first one's and share its photos.
  // A link can open a record above a form, and that record offers Edit and Reply.
  const distanceToFirstForm = useNavigationState(({ routes }) => {
    const firstFormIndex = routes.findIndex(({ name }) => name === route.name);
    return routes.findIndex(({ key }) => key === route.key) - firstFormIndex;
  });

  if (distanceToFirstForm > 0) {
    return (
      <EmptyState
        icon={FilePen}
        title={t('form.otherFormOpen.title')}
        description={t('form.otherFormOpen.description')}
      >
        <Button label={t('form.otherFormOpen.action')} onPress={() => navigation.pop(distanceToFirstForm)} />
      </EmptyState>
    );
  }
  return <FormLoader request={route.params} onBack={() => navigation.goBack()} />;
}

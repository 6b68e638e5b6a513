import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PhotoSection } from '../../components/photos/PhotoSection';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { Draft } from '../../domain/drafts/drafts';
import { createRecordFormSchema, type RecordFormValues } from '../../domain/drafts/formValues';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootStackParamList } from '../../navigation/routes';
import { useIsAddingDraftPhotos } from '../../queries/attachments';
import { Button } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { DateFields } from './DateFields';
import { DocumentFields } from './DocumentFields';
import { HandlingFields } from './HandlingFields';
import { NumberSection } from './NumberSection';
import { ActiveFieldProvider } from './RecordTextField';
import { ReplyNotice } from './ReplyNotice';
import { useCompletionOffer } from './useCompletionOffer';
import { useDraftStorage } from './useDraftStorage';
import { useRecordSubmission } from './useRecordSubmission';

/** The fields that can be invalid, from top to bottom. */
const VALIDATED_FIELDS = [
  'manualNumber',
  'title',
  'organization',
  'externalDocNo',
  'deadline',
  'handler',
  'signer',
  'archiveLocation',
  'notes',
] as const;

interface RecordFormProps {
  draft: Draft;
  banner: ReactNode;
  focusesTitle?: boolean;
  onAddAnother: (savedRecord: RegisterRecord) => void;
}

export function RecordForm({ draft, banner, focusesTitle = false, onAddAnother }: RecordFormProps) {
  const { target } = draft;
  const { direction } = draft.initialValues;
  const { t } = useLocalization();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [datesOffset, setDatesOffset] = useState(0);
  const [resolver] = useState(() => zodResolver(createRecordFormSchema(t)));
  const form = useForm<RecordFormValues>({ defaultValues: draft.values, resolver, shouldFocusError: false });
  const draftStorage = useDraftStorage(form, draft);
  const offerCompletion = useCompletionOffer();
  const { submit, isSaving, saveError } = useRecordSubmission({
    form,
    draft,
    draftStorage,
    onInvalid: focusFirstError,
  });

  // A photo that is stored after the save would miss its record.
  const isBusy = useIsAddingDraftPhotos() || isSaving;

  function focusFirstError(errors: FieldErrors<RecordFormValues>) {
    const field = VALIDATED_FIELDS.find((name) => errors[name]);
    if (field === 'deadline') {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: datesOffset });
    } else if (field) {
      form.setFocus(field);
    }
  }

  function openSavedRecord(record: RegisterRecord) {
    // An edit that was restored at start-up has no detail screen beneath it, and `popTo` then adds one.
    if (target.mode === 'edit') return navigation.popTo('RecordDetail', { recordId: record.id });
    navigation.replace('RecordDetail', { recordId: record.id });
    if (target.mode === 'reply') void offerCompletion(record, target.incomingRecordId);
  }

  useScreenHeader({
    title: t(`form.titles.${target.mode}.${direction}`),
    left: (
      <HeaderButton label={t('common.cancel')} isDisabled={isSaving} onPress={() => navigation.goBack()} />
    ),
    right: (
      <HeaderButton
        label={t('common.save')}
        isPrimary
        isDisabled={isBusy}
        onPress={() => submit(openSavedRecord)}
      />
    ),
  });

  const canAddAnother = target.mode === 'create';
  const footer = (canAddAnother || saveError) && (
    <>
      <SaveErrorNotice error={saveError} />
      {canAddAnother && (
        <Button
          label={t('form.saveAndAddAnother')}
          variant="secondary"
          isBusy={isBusy}
          onPress={() => submit(onAddAnother)}
        />
      )}
    </>
  );

  return (
    <ActiveFieldProvider>
      <ScrollScreen scrollRef={scrollRef} footer={footer}>
        {banner}
        {target.mode === 'reply' && <ReplyNotice incomingRecordId={target.incomingRecordId} />}
        <NumberSection form={form} draft={draft} />
        <DocumentFields form={form} draft={draft} focusesTitle={focusesTitle} />
        <View onLayout={(event) => setDatesOffset(event.nativeEvent.layout.y)}>
          <DateFields form={form} direction={direction} />
        </View>
        <HandlingFields form={form} draft={draft} />
        {target.mode !== 'edit' && <PhotoSection recordId={null} onBeforePick={draftStorage.saveNow} />}
      </ScrollScreen>
    </ActiveFieldProvider>
  );
}

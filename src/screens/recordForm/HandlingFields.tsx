import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { StatusSheet } from '../../components/status/StatusSheet';
import { useStatusChange } from '../../components/status/useStatusChange';
import { StatusChip } from '../../components/StatusChip';
import type { Category } from '../../domain/categories/categories';
import type { Draft } from '../../domain/drafts/drafts';
import type { RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { Section } from '../../ui/Section';
import { useSheet, type SheetController } from '../../ui/useSheet';
import type { RecordFormControl } from './recordFormControl';
import { RecordTextField, SuggestedTextField } from './RecordTextField';

interface HandlingFieldsProps {
  form: RecordFormControl;
  draft: Draft;
}

function openWithoutKeyboard(sheet: SheetController) {
  Keyboard.dismiss();
  sheet.open();
}

function CategoryRow({ form, draft }: HandlingFieldsProps) {
  const { t } = useLocalization();
  const sheet = useSheet();
  const categoryId = useWatch({ control: form.control, name: 'categoryId' });
  const { data: categories = [] } = useCategories();
  const isOffered = ({ id, isActive }: Category) => isActive === 1 || id === draft.initialValues.categoryId;
  const options = categories
    .filter(isOffered)
    .map(({ id, code, name }) => ({ value: id, label: t('categories.label', { code, name }) }));
  const title = t('common.fields.category');
  return (
    <>
      <ListRow
        title={title}
        value={options.find(({ value }) => value === categoryId)?.label}
        onPress={() => openWithoutKeyboard(sheet)}
      />
      <OptionSheet
        controller={sheet}
        title={title}
        options={options}
        value={categoryId}
        onSelect={(id) => form.setValue('categoryId', id)}
      />
    </>
  );
}

function StatusRow({ form, draft }: HandlingFieldsProps) {
  const { t } = useLocalization();
  const sheet = useSheet();
  const savedStatus = draft.initialValues.status;
  const status = useWatch({ control: form.control, name: 'status' });
  const { requestStatus, archivePrompt } = useStatusChange({
    onChange: (change) => {
      form.setValue('status', change.status);
      if (change.archiveLocation !== undefined) form.setValue('archiveLocation', change.archiveLocation);
    },
  });

  function selectStatus(to: RecordStatus) {
    if (to === status) return;
    void requestStatus({ from: savedStatus, to, archiveLocation: form.getValues('archiveLocation') });
  }

  const title = t('common.fields.status');
  return (
    <>
      <ListRow
        title={title}
        label={`${title}, ${t(`common.statuses.${status}`)}`}
        trailing={<StatusChip status={status} />}
        onPress={() => openWithoutKeyboard(sheet)}
      />
      <StatusSheet controller={sheet} value={status} savedStatus={savedStatus} onSelect={selectStatus} />
      {archivePrompt}
    </>
  );
}

export function HandlingFields({ form, draft }: HandlingFieldsProps) {
  const { t } = useLocalization();
  return (
    <Section title={t('form.sections.handling')}>
      <Card>
        <CategoryRow form={form} draft={draft} />
        <StatusRow form={form} draft={draft} />
        {draft.initialValues.direction === 'in' && (
          <SuggestedTextField
            form={form}
            name="handler"
            label={t('common.fields.handler')}
            nextField="archiveLocation"
          />
        )}
        <SuggestedTextField
          form={form}
          name="archiveLocation"
          label={t('common.fields.archiveLocation')}
          nextField="notes"
        />
        <RecordTextField
          form={form}
          name="notes"
          label={t('common.fields.notes')}
          multiline
          minLineCount={3}
        />
      </Card>
    </Section>
  );
}

import type { Draft } from '../../domain/drafts/drafts';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { DuplicateWarning } from './DuplicateWarning';
import type { RecordFormControl } from './recordFormControl';
import { RecordTextField, SuggestedTextField } from './RecordTextField';

interface DocumentFieldsProps {
  form: RecordFormControl;
  draft: Draft;
  focusesTitle: boolean;
}

export function DocumentFields({
  form,
  draft: { target, initialValues },
  focusesTitle,
}: DocumentFieldsProps) {
  const { t } = useLocalization();
  const { direction } = initialValues;
  const isIncoming = direction === 'in';
  return (
    <>
      <Card>
        <RecordTextField
          form={form}
          name="title"
          label={t('common.fields.title')}
          placeholder={t('form.placeholders.title')}
          nextField="organization"
          autoFocus={focusesTitle}
          multiline
        />
        <SuggestedTextField
          form={form}
          name="organization"
          label={t(`common.fields.organization.${direction}`)}
          placeholder={t(`form.placeholders.organization.${direction}`)}
          nextField={isIncoming ? 'externalDocNo' : 'signer'}
        />
        {isIncoming ? (
          <RecordTextField
            form={form}
            name="externalDocNo"
            label={t('common.fields.externalDocNo')}
            nextField="handler"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ) : (
          <SuggestedTextField
            form={form}
            name="signer"
            label={t('common.fields.signer')}
            nextField="archiveLocation"
          />
        )}
      </Card>
      {isIncoming && (
        <DuplicateWarning form={form} excludedRecordId={target.mode === 'edit' ? target.recordId : null} />
      )}
    </>
  );
}

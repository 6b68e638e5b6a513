import { TextPromptSheet } from '../../components/TextPromptSheet';
import { RECORD_LIMITS, type RegisterRecord } from '../../domain/records/record';
import { createVoidReasonSchema } from '../../domain/records/recordSchema';
import { useLocalization } from '../../i18n/useLocalization';
import { useVoidRecord } from '../../queries/records';
import { useToast } from '../../ui/Toast';
import type { SheetController } from '../../ui/useSheet';

export function VoidSheet({ record, controller }: { record: RegisterRecord; controller: SheetController }) {
  const { t } = useLocalization();
  const showToast = useToast();
  const voidMutation = useVoidRecord();

  function closeAfterVoiding() {
    controller.close();
    showToast(t('detail.void.done'));
  }

  return (
    <TextPromptSheet
      controller={controller}
      title={t('detail.void.title')}
      description={t('detail.void.description', { registerNo: record.registerNo })}
      field={{
        label: t('common.fields.voidReason'),
        placeholder: t('detail.void.placeholder'),
        limit: RECORD_LIMITS.voidReason,
        schema: createVoidReasonSchema(t).shape.reason,
      }}
      // Following the saved reason empties the field when the record is reinstated.
      initialText={record.voidReason ?? ''}
      submitLabel={t('detail.void.confirm')}
      onSubmit={(reason) =>
        voidMutation.mutate({ recordId: record.id, reason }, { onSuccess: closeAfterVoiding })
      }
      mutation={voidMutation}
    />
  );
}

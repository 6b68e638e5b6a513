import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ExportJobSheet } from '../../components/exports/ExportJobSheet';
import { useExportJob } from '../../components/exports/useExportJob';
import { useErrorDialog } from '../../components/useDialogs';
import { exportLabelsPdf } from '../../domain/pdf/exportLabelsPdf';
import { exportRecordPdf } from '../../domain/pdf/exportRecordPdf';
import type { RegisterRecord } from '../../domain/records/record';
import { isVoided } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { useDeleteRecord } from '../../queries/records';
import { useAppServices } from '../../queries/useServices';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { useToast } from '../../ui/Toast';
import { useSheet, type SheetController } from '../../ui/useSheet';
import { VoidSheet } from './VoidSheet';

/** The header's menu, and the sheets and dialogs that its actions open. */
export function RecordMenu({ record, controller }: { record: RegisterRecord; controller: SheetController }) {
  const { id: recordId, registerNo } = record;
  const { t } = useLocalization();
  const { dialogs } = useAppServices();
  const navigation = useNavigation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const exportJob = useExportJob();
  const voidSheet = useSheet();
  const deletion = useDeleteRecord();
  const canVoid = !isVoided(record);

  function leaveDeletedRecord() {
    navigation.goBack();
    showToast(t('detail.delete.done', { registerNo }));
  }

  async function confirmDeletion() {
    const deleteChoice = { id: 'delete', label: t('common.delete'), isDestructive: true };
    const voidChoice = { id: 'void', label: t('detail.delete.voidInstead') };
    const choiceId = await dialogs.showDialog({
      title: t('detail.delete.title', { registerNo }),
      message: t(canVoid ? 'detail.delete.message' : 'detail.delete.voidedMessage'),
      actions: canVoid ? [voidChoice, deleteChoice] : [deleteChoice],
      cancelLabel: t('common.cancel'),
    });
    if (choiceId === voidChoice.id) voidSheet.open();
    if (choiceId === deleteChoice.id)
      await deletion.mutateAsync(recordId).then(leaveDeletedRecord, showError);
  }

  const voidAction: SheetAction = {
    label: t('detail.void.action'),
    description: t('detail.void.actionDescription'),
    icon: Ban,
    onPress: voidSheet.open,
  };
  const actions: SheetAction[] = [
    {
      label: t('detail.exportPdf'),
      description: t('detail.exportPdfDescription'),
      icon: FileText,
      onPress: () => exportJob.start((services, control) => exportRecordPdf(services, { recordId }, control)),
    },
    {
      label: t('detail.printLabel'),
      description: t('detail.printLabelDescription'),
      icon: QrCode,
      onPress: () =>
        exportJob.start((services, control) => exportLabelsPdf(services, { recordIds: [recordId] }, control)),
    },
    ...(canVoid ? [voidAction] : []),
    {
      label: t('common.delete'),
      description: t('detail.delete.actionDescription'),
      icon: Trash2,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <ActionSheet controller={controller} actions={actions} />
      <VoidSheet record={record} controller={voidSheet} />
      <ExportJobSheet job={exportJob} />
    </>
  );
}

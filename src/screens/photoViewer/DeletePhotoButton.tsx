import Trash2 from 'lucide-react-native/icons/trash-2';

import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import type { Attachment } from '../../domain/attachments/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { useDeletePhoto } from '../../queries/attachments';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/Toast';

export function DeletePhotoButton({
  attachment,
  onDeleted,
}: {
  attachment: Attachment;
  onDeleted: () => void;
}) {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const deletion = useDeletePhoto(attachment.recordId);

  function reportDeletion() {
    showToast(t('photos.viewer.deleted'));
    onDeleted();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('photos.viewer.deleteTitle'),
      message: t('photos.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync(attachment.id).then(reportDeletion, showError);
  }

  return (
    <IconButton
      label={t('photos.viewer.delete')}
      icon={Trash2}
      color="onPhoto"
      isDisabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

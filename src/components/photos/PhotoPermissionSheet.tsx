import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';

import type { PhotoSource } from '../../domain/attachments/pendingPhotos';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppServices } from '../../queries/useServices';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Sheet } from '../../ui/Sheet';
import type { SheetController } from '../../ui/useSheet';
import { useErrorDialog } from '../useDialogs';

interface PhotoPermissionSheetProps {
  controller: SheetController;
  deniedSource: PhotoSource;
  onPick: (source: PhotoSource) => void;
}

export function PhotoPermissionSheet({ controller, deniedSource, onPick }: PhotoPermissionSheetProps) {
  const { t } = useLocalization();
  const { system } = useAppServices();
  const showError = useErrorDialog();
  const isCamera = deniedSource === 'camera';
  return (
    <Sheet {...controller.sheetProps}>
      <Message
        icon={isCamera ? CameraOff : ImageOff}
        title={t(`photos.denied.${deniedSource}.title`)}
        description={t(`photos.denied.${deniedSource}.message`)}
      >
        <Button
          label={t('common.openSettings')}
          onPress={() => controller.closeThen(() => system.openAppSettings().catch(showError))}
        />
        <Button
          label={t(`photos.denied.${deniedSource}.alternative`)}
          variant="secondary"
          onPress={() => controller.closeThen(() => onPick(isCamera ? 'library' : 'camera'))}
        />
      </Message>
    </Sheet>
  );
}

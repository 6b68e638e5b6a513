import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';

import { QueryContent } from '../../components/QueryContent';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useAttachments } from '../../queries/attachments';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FixedArea } from '../../ui/fontScale';
import { PhotoBrowser } from './PhotoBrowser';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { recordId, attachmentId } = route.params;
  const { t } = useLocalization();
  const isFocused = useIsFocused();
  return (
    <QueryContent query={useAttachments(recordId)} keepsStaleData>
      {(attachments) =>
        attachments.length === 0 ? (
          <EmptyState icon={ImageOff} title={t('photos.errors.notFound')}>
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <FixedArea>
            {isFocused && <StatusBar style="light" />}
            <PhotoBrowser recordId={recordId} attachments={attachments} initialAttachmentId={attachmentId} />
          </FixedArea>
        )
      }
    </QueryContent>
  );
}

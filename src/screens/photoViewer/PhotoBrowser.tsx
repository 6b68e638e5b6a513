import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { Attachment } from '../../domain/attachments/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { useArePhotosEditable } from '../../queries/attachments';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { DeletePhotoButton } from './DeletePhotoButton';
import { PhotoDetails } from './PhotoDetails';
import { PhotoGallery } from './PhotoGallery';
import { PhotoPager } from './PhotoPager';

interface PhotoBrowserProps {
  recordId: string | null;
  attachments: Attachment[];
  initialAttachmentId: string;
}

export function PhotoBrowser({ recordId, attachments, initialAttachmentId }: PhotoBrowserProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const isEditable = useArePhotosEditable(recordId);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      0,
      attachments.findIndex(({ id }) => id === initialAttachmentId),
    ),
  );
  const photoCount = attachments.length;
  // Deleting the last photo of several shows the one before it.
  const index = Math.min(selectedIndex, photoCount - 1);
  const attachment = attachments[index] as Attachment;

  function showPhoto(nextIndex: number) {
    setSelectedIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.toolbar}>
        <IconButton label={t('common.close')} icon={X} color="onPhoto" onPress={navigation.goBack} />
        {photoCount > 1 && <PhotoPager index={index} photoCount={photoCount} onChange={showPhoto} />}
        <View style={styles.toolbarEnd}>
          {isEditable && (
            <DeletePhotoButton
              attachment={attachment}
              onDeleted={() => photoCount === 1 && navigation.goBack()}
            />
          )}
        </View>
      </View>
      <PhotoGallery
        ref={galleryRef}
        attachments={attachments}
        index={index}
        onIndexChange={setSelectedIndex}
      />
      <PhotoDetails key={attachment.id} attachment={attachment} isEditable={isEditable} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  toolbarEnd: { width: MIN_TOUCH_SIZE },
}));

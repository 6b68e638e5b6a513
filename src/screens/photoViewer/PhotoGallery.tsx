import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type Ref } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';

import { getPhotoLabel } from '../../components/photos/photoLabels';
import type { Attachment } from '../../domain/attachments/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { usePhotoUri } from '../../queries/attachments';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The photo shown and its two neighbours: each takes up to 16 MB when decoded. */
const MOUNTED_PHOTO_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

function MissingPhoto({ width }: { width: number }) {
  const { t } = useLocalization();
  return (
    <View style={[styles.missingPhoto, { width }]}>
      <Icon glyph={ImageOff} size={40} color="onPhoto" />
      <Text variant="bodyStrong" color="onPhoto" align="center">
        {t('photos.missing.title')}
      </Text>
      <Text variant="detail" color="onPhoto" align="center">
        {t('photos.missing.message')}
      </Text>
    </View>
  );
}

interface FullPhotoProps {
  attachment: Attachment;
  label: string;
  containerSize: Size<number>;
}

function FullPhoto({ attachment, label, containerSize }: FullPhotoProps) {
  const uri = usePhotoUri(attachment.filePath);
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing) return <MissingPhoto width={containerSize.width} />;
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{ uri }}
      // Android otherwise decodes a local file at the size of the view, and zooming shows no more detail.
      resizeMethod="none"
      onError={() => setIsMissing(true)}
      style={fitContainer(attachment.width / attachment.height, containerSize)}
    />
  );
}

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  attachments: Attachment[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function PhotoGallery({ ref, attachments, index, onIndexChange }: PhotoGalleryProps) {
  const { t } = useLocalization();
  const [containerSize, setContainerSize] = useState<Size<number>>(useWindowDimensions());
  const total = attachments.length;
  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <Gallery
        // The gallery keeps its own index and zoom, which a deletion makes stale.
        key={total}
        ref={ref}
        data={attachments}
        keyExtractor={(attachment) => attachment.id}
        initialIndex={index}
        onIndexChange={onIndexChange}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        renderItem={(attachment, itemIndex) => (
          <View aria-hidden={itemIndex !== index}>
            <FullPhoto
              attachment={attachment}
              label={getPhotoLabel(t, attachment, { index: itemIndex, total })}
              containerSize={containerSize}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  missingPhoto: { maxWidth: 420, alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});

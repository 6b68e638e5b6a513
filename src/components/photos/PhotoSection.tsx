import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../domain/attachments/attachment';
import type { PhotoSource } from '../../domain/attachments/pendingPhotos';
import { useLocalization } from '../../i18n/useLocalization';
import { useAttachments } from '../../queries/attachments';
import { ActionSheet } from '../../ui/ActionSheet';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { useSheet } from '../../ui/useSheet';
import { SectionLoadError } from '../SectionLoadError';
import { getPhotoLabel } from './photoLabels';
import { PhotoPermissionSheet } from './PhotoPermissionSheet';
import { AddPhotoTile, PhotoTile, SavingPhotoTile } from './PhotoTiles';
import { usePhotoPicking, type PhotoPickingOptions } from './usePhotoPicking';

interface PhotoSectionProps extends PhotoPickingOptions {
  isReadOnly?: boolean;
}

/** The photo strip of a record or of the form's draft, with everything needed to add to it. */
export function PhotoSection({ isReadOnly = false, ...pickingOptions }: PhotoSectionProps) {
  const { recordId } = pickingOptions;
  const { t } = useLocalization();
  const navigation = useNavigation();
  const stripRef = useRef<ScrollView>(null);
  const sourceSheet = useSheet();
  const permissionSheet = useSheet();
  const [deniedSource, setDeniedSource] = useState<PhotoSource>('camera');
  const { data: attachments = [], isError, refetch } = useAttachments(recordId);
  const { addFromSource, savingProgress, hasAddedPhotos } = usePhotoPicking({
    ...pickingOptions,
    onDenied: (source) => {
      setDeniedSource(source);
      permissionSheet.open();
    },
  });

  function openSourceSheet() {
    Keyboard.dismiss();
    sourceSheet.open();
  }

  const photoCount = attachments.length;
  if (isError) return <SectionLoadError title={t('photos.heading')} onRetry={refetch} />;
  if (isReadOnly && photoCount === 0) return null;

  const limit = MAX_PHOTO_COUNT;
  const isFull = photoCount >= limit;
  return (
    <>
      <Section
        title={photoCount > 0 ? t('photos.headingWithCount', { photoCount, limit }) : t('photos.heading')}
        footer={isFull && !isReadOnly ? t('photos.errors.limitReached', { limit }) : undefined}
      >
        <View style={styles.row}>
          {photoCount > 0 && (
            <ScrollView
              ref={stripRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              onContentSizeChange={() => hasAddedPhotos && stripRef.current?.scrollToEnd({ animated: false })}
              style={styles.strip}
              contentContainerStyle={styles.row}
            >
              {attachments.map((attachment, index) => (
                <PhotoTile
                  key={attachment.id}
                  attachment={attachment}
                  label={getPhotoLabel(t, attachment, { index, total: photoCount })}
                  onPress={() =>
                    navigation.navigate('PhotoViewer', { recordId, attachmentId: attachment.id })
                  }
                />
              ))}
            </ScrollView>
          )}
          {savingProgress && <SavingPhotoTile progress={savingProgress} />}
          {!savingProgress && !isFull && !isReadOnly && (
            <AddPhotoTile isWide={photoCount === 0} onPress={openSourceSheet} />
          )}
        </View>
      </Section>
      <ActionSheet
        controller={sourceSheet}
        title={t('photos.add')}
        actions={[
          { label: t('photos.sources.camera'), icon: Camera, onPress: () => addFromSource('camera') },
          { label: t('photos.sources.library'), icon: Images, onPress: () => addFromSource('library') },
        ]}
      />
      <PhotoPermissionSheet controller={permissionSheet} deniedSource={deniedSource} onPick={addFromSource} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  // The strip scrolls beside the add tile, which so stays in view however many photos there are.
  strip: { flexGrow: 0, flexShrink: 1 },
});

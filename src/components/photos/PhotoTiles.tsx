import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { Attachment } from '../../domain/attachments/attachment';
import type { JobProgress } from '../../domain/jobs/jobControl';
import { useLocalization } from '../../i18n/useLocalization';
import { usePhotoUri } from '../../queries/attachments';
import { useIsLargeText } from '../../ui/fontScale';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

function useTileSize() {
  return useIsLargeText() ? { width: 132, minHeight: 164 } : { width: 76, minHeight: 96 };
}

interface PhotoTileProps {
  attachment: Attachment;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ attachment, label, onPress }: PhotoTileProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const uri = usePhotoUri(attachment.thumbnailPath);
  const [isMissing, setIsMissing] = useState(false);
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, styles.photoTile, useTileSize()]}>
      <View style={styles.content}>
        {isMissing && (
          <>
            <Icon glyph={ImageOff} />
            <Text variant="chip" color="textSecondary" align="center">
              {t('photos.missing.short')}
            </Text>
          </>
        )}
      </View>
      {!isMissing && (
        <Image source={{ uri }} onError={() => setIsMissing(true)} style={StyleSheet.absoluteFill} />
      )}
      {attachment.kind !== 'other' && (
        <View style={styles.kindBand}>
          <Text variant="chip" color="onPhoto" align="center">
            {t(`photos.kinds.${attachment.kind}`)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** A wide tile is one low row, so that a record without photos keeps its fields in view. */
export function AddPhotoTile({ isWide, onPress }: { isWide: boolean; onPress: () => void }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const tileSize = useTileSize();
  return (
    <Touchable
      label={t('photos.add')}
      onPress={onPress}
      style={[styles.tile, styles.addTile, isWide ? styles.wideTile : tileSize]}
    >
      <View style={[styles.content, isWide && styles.wideContent]}>
        <Icon glyph={Camera} size={22} color="accent" />
        <Text variant={isWide ? 'detailStrong' : 'chip'} color="accent" align="center">
          {t('photos.add')}
        </Text>
      </View>
    </Touchable>
  );
}

export function SavingPhotoTile({ progress }: { progress: JobProgress }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const colors = useColors();
  const label = t('photos.saving', { position: progress.completedCount + 1, total: progress.totalCount });
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.tile, styles.savingTile, useTileSize()]}
    >
      <View style={styles.content}>
        <ActivityIndicator color={colors.accent} />
        <Text variant="chip" color="accent" align="center">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderWidth: 1, borderRadius: radius.small },
  photoTile: { borderColor: colors.border, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  addTile: { borderColor: colors.accent, borderStyle: 'dashed' },
  wideTile: { flex: 1, minHeight: 52, borderRadius: radius.button },
  wideContent: { flexDirection: 'row', gap: spacing.sm },
  savingTile: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  kindBand: { padding: 2, backgroundColor: colors.photoOverlay },
}));

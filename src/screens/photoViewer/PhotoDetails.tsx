import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useErrorDialog } from '../../components/useDialogs';
import { ATTACHMENT_KINDS, CAPTION_LIMIT, type Attachment } from '../../domain/attachments/attachment';
import { createCaptionSchema } from '../../domain/attachments/updatePhoto';
import { useLocalization } from '../../i18n/useLocalization';
import { useUpdatePhoto } from '../../queries/attachments';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Pill, PillRow } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { contentColumn, MIN_TOUCH_SIZE, radius, ROW_INSET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useSheet } from '../../ui/useSheet';

function KindPicker({ attachment }: { attachment: Attachment }) {
  const { t } = useLocalization();
  const showError = useErrorDialog();
  const update = useUpdatePhoto(attachment.recordId);
  return (
    <PillRow>
      {ATTACHMENT_KINDS.map((kind) => (
        <Pill
          key={kind}
          label={t(`photos.kinds.${kind}`)}
          isSelected={kind === attachment.kind}
          onPress={() => update.mutateAsync({ attachmentId: attachment.id, kind }).catch(showError)}
        />
      ))}
    </PillRow>
  );
}

function CaptionEditor({ attachment: { id: attachmentId, recordId, caption } }: { attachment: Attachment }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const captionSheet = useSheet();
  const update = useUpdatePhoto(recordId);
  return (
    <>
      <Touchable
        label={caption ? t('photos.viewer.editCaption', { caption }) : t('photos.viewer.addCaption')}
        onPress={captionSheet.open}
        style={styles.captionButton}
      >
        <Text color={caption ? 'textPrimary' : 'textTertiary'} numberOfLines={3} style={styles.caption}>
          {caption || t('photos.viewer.addCaption')}
        </Text>
        <Icon glyph={Pencil} size={18} color="accent" />
      </Touchable>
      <TextPromptSheet
        controller={captionSheet}
        title={t('photos.viewer.captionTitle')}
        field={{
          label: t('photos.viewer.caption'),
          placeholder: t('photos.viewer.captionPlaceholder'),
          limit: CAPTION_LIMIT,
          schema: createCaptionSchema(t),
        }}
        initialText={caption}
        submitLabel={t('common.save')}
        onSubmit={(text) => update.mutate({ attachmentId, caption: text }, { onSuccess: captionSheet.close })}
        mutation={update}
      />
    </>
  );
}

/** The kind and caption of the photo shown. */
export function PhotoDetails({ attachment, isEditable }: { attachment: Attachment; isEditable: boolean }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      {isEditable ? (
        <>
          <CaptionEditor attachment={attachment} />
          <KindPicker attachment={attachment} />
        </>
      ) : (
        <View style={styles.readOnlyDetails}>
          <Badge label={t(`photos.kinds.${attachment.kind}`)} tone="neutral" />
          {attachment.caption !== '' && <Text>{attachment.caption}</Text>}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    ...contentColumn,
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  captionButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  caption: { flex: 1 },
  readOnlyDetails: { alignItems: 'flex-start', gap: spacing.sm },
}));

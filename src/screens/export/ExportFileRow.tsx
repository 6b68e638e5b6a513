import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { describeExportFile, EXPORT_FORMAT_ICONS } from '../../components/exports/exportFileAppearance';
import { useExportFileActions } from '../../components/exports/useExportFileActions';
import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { ExportFile } from '../../domain/exports/exportFile';
import { useLocalization } from '../../i18n/useLocalization';
import { useDeleteExportFile } from '../../queries/exports';
import { ActionSheet } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { RowContent, rowStyles } from '../../ui/ListRow';
import { useToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useSheet } from '../../ui/useSheet';

export function ExportFileRow({ exportFile, today }: { exportFile: ExportFile; today: CalendarDate }) {
  const localization = useLocalization();
  const { t } = localization;
  const sheet = useSheet();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const deletion = useDeleteExportFile();
  const { openFile, shareFile } = useExportFileActions();
  const { title } = exportFile;
  const details = describeExportFile(localization, exportFile, today);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('exporting.history.deleteTitle'),
      message: t('exporting.history.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(exportFile).then(() => showToast(t('exporting.history.deleted')), showError);
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={t('exporting.history.rowLabel', { title, details })}
        onPress={sheet.open}
        style={[rowStyles.row, styles.body]}
      >
        <RowContent
          title={title}
          subtitle={details}
          leading={<IconTile glyph={EXPORT_FORMAT_ICONS[exportFile.format]} size="medium" />}
        />
      </Touchable>
      <IconButton
        label={t('exporting.history.shareLabel', { title })}
        icon={Share}
        onPress={() => shareFile(exportFile)}
      />
      <ActionSheet
        controller={sheet}
        title={title}
        actions={[
          { label: t('exporting.open'), icon: Eye, onPress: () => openFile(exportFile) },
          { label: t('common.share'), icon: Share, onPress: () => shareFile(exportFile) },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  body: { flex: 1, paddingRight: 0 },
});

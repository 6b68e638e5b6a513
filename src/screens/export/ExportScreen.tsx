import FolderOpen from 'lucide-react-native/icons/folder-open';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { useLocalization } from '../../i18n/useLocalization';
import { useExportFiles } from '../../queries/exports';
import { Card, CardSegment } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/Section';
import { TabScreen } from '../../ui/TabScreen';
import { screenContent, spacing } from '../../ui/tokens';
import { ExportFileRow } from './ExportFileRow';
import { ExportForm } from './ExportForm';

function EmptyHistory() {
  const { t } = useLocalization();
  return (
    <Card>
      <ListRow
        title={t('exporting.history.emptyTitle')}
        subtitle={t('exporting.history.emptyMessage')}
        leading={<IconTile glyph={FolderOpen} tone="neutral" size="medium" />}
      />
    </Card>
  );
}

export function ExportScreen() {
  const { t } = useLocalization();
  const historyQuery = useExportFiles();
  const exportFiles = historyQuery.data ?? [];
  return (
    <TabScreen title={t('common.tabs.export')}>
      <FlatList
        data={exportFiles}
        keyExtractor={(exportFile) => exportFile.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ExportForm />
            <SectionTitle>{t('exporting.history.title')}</SectionTitle>
          </View>
        }
        ListEmptyComponent={<QueryContent query={historyQuery}>{() => <EmptyHistory />}</QueryContent>}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === exportFiles.length - 1}>
            <ExportFileRow exportFile={item} />
          </CardSegment>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContent, paddingTop: spacing.xs },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});

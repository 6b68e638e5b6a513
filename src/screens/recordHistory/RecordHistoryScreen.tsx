import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryRow } from '../../components/history/HistoryRow';
import { NumberStamp } from '../../components/NumberStamp';
import { QueryContent } from '../../components/QueryContent';
import { RecordContent } from '../../components/RecordContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { RegisterRecord } from '../../domain/records/record';
import type { HistoryEntry } from '../../domain/records/recordHistory';
import { isVoided } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useRecordHistory } from '../../queries/records';
import { CardSegment } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { screenContent, spacing } from '../../ui/tokens';

function HistoryList({ record, entries }: { record: RegisterRecord; entries: HistoryEntry[] }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={[...entries].reverse()}
      keyExtractor={(entry) => String(entry.id)}
      initialNumToRender={15}
      ListHeaderComponent={
        <View style={styles.header}>
          <NumberStamp registerNo={record.registerNo} appearance={isVoided(record) ? 'voided' : 'assigned'} />
          <Text variant="detail" color="textSecondary">
            {t('history.explanation')}
          </Text>
        </View>
      }
      renderItem={({ item: entry, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <HistoryRow entry={entry} direction={record.direction} />
        </CardSegment>
      )}
      contentContainerStyle={[screenContent, { paddingBottom: spacing.xl + insets.bottom }]}
    />
  );
}

export function RecordHistoryScreen({ route }: ScreenProps<'RecordHistory'>) {
  const { recordId } = route.params;
  const { t } = useLocalization();
  const historyQuery = useRecordHistory(recordId);
  useScreenHeader({ title: t('history.title') });
  return (
    <RecordContent recordId={recordId}>
      {(record) => (
        <QueryContent query={historyQuery}>
          {(entries) => <HistoryList record={record} entries={entries} />}
        </QueryContent>
      )}
    </RecordContent>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: spacing.sm, paddingBottom: spacing.lg },
});

import { useNavigation } from '@react-navigation/native';

import { HistoryRow } from '../../components/history/HistoryRow';
import { SectionLoadError } from '../../components/SectionLoadError';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useRecordHistory } from '../../queries/records';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const RECENT_ENTRY_COUNT = 3;
const MAX_VALUE_LINE_COUNT = 2;

export function RecentHistory({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { data: entries, isError, refetch } = useRecordHistory(record.id);
  if (isError) return <SectionLoadError title={t('history.title')} onRetry={refetch} />;
  if (!entries) return null;
  const recentEntries = entries.slice(-RECENT_ENTRY_COUNT).reverse();
  return (
    <Section title={t('history.title')}>
      <Card>
        {recentEntries.map((entry) => (
          <HistoryRow
            key={entry.id}
            entry={entry}
            direction={record.direction}
            maxLineCount={MAX_VALUE_LINE_COUNT}
          />
        ))}
        {entries.length > 1 && (
          <ListRow
            title={t('history.showAll')}
            titleColor="accent"
            value={t('history.entryCount', { count: entries.length })}
            onPress={() => navigation.navigate('RecordHistory', { recordId: record.id })}
          />
        )}
      </Card>
    </Section>
  );
}

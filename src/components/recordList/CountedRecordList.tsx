import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { useLocalization } from '../../i18n/useLocalization';
import { useListTotal, useRecordPages } from '../../queries/recordLists';
import { SectionTitle } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { RecordList } from './RecordList';

interface CountedRecordListProps {
  filter: RecordFilter;
  today: CalendarDate;
  /** Shown above the count. */
  header?: ReactElement;
  emptyState: ReactElement;
}

/** The records of one filter under their count. A list of due records shows deadlines as its dates. */
export function CountedRecordList({ filter, today, header, emptyState }: CountedRecordListProps) {
  const { t } = useLocalization();
  const query = useRecordPages(filter);
  const count = useListTotal(query);
  return (
    <RecordList
      query={query}
      today={today}
      dateStyle={filter.dueRange ? 'deadline' : 'full'}
      renderEmptyState={() => emptyState}
      header={
        <View style={styles.header}>
          {header}
          <SectionTitle>
            {count === undefined ? t('common.loading') : t('common.recordCount', { count })}
          </SectionTitle>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingVertical: spacing.sm } });

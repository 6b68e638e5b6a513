import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { getEnclosingRange, type CalendarDate } from '../../domain/dates/calendarDates';
import type { RecordListItem } from '../../domain/lists/recordPages';
import type { RecordFilter } from '../../domain/records/recordFilter';
import type { RecordPagesQuery } from '../../queries/recordLists';
import { LoadingState } from '../../ui/LoadingState';
import { screenContent, spacing } from '../../ui/tokens';
import { QueryContent } from '../QueryContent';
import { BulkActions } from './BulkActions';
import type { RowDateStyle } from './describeRecord';
import { MonthHeader } from './MonthHeader';
import { RecordRow } from './RecordRow';
import { useBottomInset } from './useBottomInset';
import { useRecordSelection } from './useRecordSelection';

interface RecordListProps {
  query: RecordPagesQuery;
  today: CalendarDate;
  /** `dayAndMonth` groups the rows under month headers. */
  dateStyle: RowDateStyle;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Replaces the list. Its argument is the filter that matched nothing. */
  renderEmptyState: (filter: RecordFilter) => ReactElement;
}

interface LoadedListProps extends RecordListProps {
  filter: RecordFilter;
  records: RecordListItem[];
}

function getMonthKey(record: RecordListItem): string {
  return record.documentDate.slice(0, 'YYYY-MM'.length);
}

function LoadedList({ query, today, dateStyle, header, renderEmptyState, filter, records }: LoadedListProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const selection = useRecordSelection();
  const { isSelecting, selectedIds } = selection;
  const hasMonthHeaders = dateStyle === 'dayAndMonth';

  const openRecord = useCallback(
    (record: RecordListItem) => navigation.navigate('RecordDetail', { recordId: record.id }),
    [navigation],
  );

  function isSameCard(record: RecordListItem, neighbor: RecordListItem | undefined) {
    return neighbor !== undefined && (!hasMonthHeaders || getMonthKey(record) === getMonthKey(neighbor));
  }

  function renderRecord({ item: record, index }: ListRenderItemInfo<RecordListItem>) {
    const isFirst = !isSameCard(record, records[index - 1]);
    const selectMonth = () =>
      selection.selectMatching({ ...filter, dateRange: getEnclosingRange(record.documentDate, 'month') });
    return (
      <>
        {hasMonthHeaders && isFirst && (
          <MonthHeader date={record.documentDate} onSelect={isSelecting ? selectMonth : undefined} />
        )}
        <RecordRow
          record={record}
          today={today}
          isFirst={isFirst}
          isLast={!isSameCard(record, records[index + 1])}
          dateStyle={dateStyle}
          search={filter.search}
          isSelected={isSelecting ? selectedIds.has(record.id) : undefined}
          onPress={isSelecting ? selection.toggleRecord : openRecord}
          onLongPress={selection.startSelection}
        />
      </>
    );
  }

  return (
    <View style={styles.container}>
      {records.length === 0 ? (
        renderEmptyState(filter)
      ) : (
        <FlatList
          data={records}
          renderItem={renderRecord}
          ListHeaderComponent={header}
          ListFooterComponent={query.hasNextPage ? LoadingState : null}
          onEndReached={query.loadNextPage}
          windowSize={11}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
        />
      )}
      <BulkActions selection={selection} onSelectAll={() => selection.selectMatching(filter)} />
    </View>
  );
}

/** A paged list whose rows open their record, with long-press selection and its bulk actions. */
export function RecordList(props: RecordListProps) {
  return (
    <QueryContent query={props.query}>
      {/* The key resets the scroll position and the selection when the filter changes. */}
      {(data) => <LoadedList key={hashKey([data.filter])} {...props} {...data} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...screenContent, paddingTop: 0 },
});

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackupReminder } from '../../components/backup/BackupReminder';
import { DirectionSwitch } from '../../components/DirectionSwitch';
import { RecordList } from '../../components/recordList/RecordList';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps, TabParamList } from '../../navigation/routes';
import { useRecordCount, useRecordPages } from '../../queries/recordLists';
import { useToday } from '../../queries/useToday';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/TabScreen';
import { spacing } from '../../ui/tokens';
import { EmptyFilteredLedger, EmptyLedger } from './EmptyLedger';
import { LedgerFilterBar } from './LedgerFilterBar';
import { isNarrowed, toRecordFilter, type LedgerFilters } from './ledgerFilters';

type LedgerScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'Ledger'>,
  ScreenProps<'Tabs'>
>;

export function LedgerScreen({ route, navigation }: LedgerScreenProps) {
  const { t } = useLocalization();
  const today = useToday();
  const direction = route.params?.direction ?? 'in';
  const [filters, setFilters] = useState<LedgerFilters>({});
  const list = useRecordPages(toRecordFilter(direction, filters, today));
  const overdueCount = useRecordCount(toRecordFilter('in', { ...filters, isOverdueOnly: true }, today), {
    enabled: list.hasLoadedRows,
    // The pill would otherwise lose its count, and its width, for a moment.
    placeholderData: keepPreviousData,
  });
  const isLedgerEmpty = list.data?.records.length === 0 && !isNarrowed(list.data.filter);

  function renderEmptyState(filter: RecordFilter) {
    if (isNarrowed(filter)) return <EmptyFilteredLedger onClearFilters={() => setFilters({})} />;
    return <EmptyLedger direction={filter.direction ?? direction} />;
  }

  return (
    <TabScreen
      title={t('common.tabs.ledger')}
      actions={
        <>
          <IconButton
            label={t('overview.title')}
            icon={ChartColumn}
            variant="outlined"
            onPress={() => navigation.navigate('Overview')}
          />
          <IconButton
            label={t(`ledger.addRecord.${direction}`)}
            icon={Plus}
            variant="filled"
            onPress={() => navigation.navigate('RecordForm', { mode: 'create', direction })}
          />
        </>
      }
      controls={
        <>
          <DirectionSwitch
            value={direction}
            onChange={(value) => navigation.setParams({ direction: value })}
          />
          {!isLedgerEmpty && (
            <LedgerFilterBar
              direction={direction}
              filters={filters}
              overdueCount={overdueCount.data}
              onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
            />
          )}
        </>
      }
    >
      <RecordList
        query={list}
        today={today}
        dateStyle="dayAndMonth"
        header={<BackupReminder style={styles.reminder} />}
        renderEmptyState={renderEmptyState}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ reminder: { marginTop: spacing.sm } });

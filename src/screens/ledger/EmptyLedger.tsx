import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useRecordCount } from '../../queries/recordLists';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TrayIllustration } from '../../ui/TrayIllustration';

export function EmptyLedger({ direction }: { direction: Direction }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const registerSize = useRecordCount({});
  // The buttons are centred as a group, so they wait for the count rather than move when it arrives.
  if (registerSize.isPending) return null;
  return (
    <EmptyState
      illustration={<TrayIllustration />}
      title={t(`ledger.empty.title.${direction}`)}
      description={t(`ledger.empty.description.${direction}`)}
    >
      <Button
        label={t('common.add')}
        icon={Plus}
        onPress={() => navigation.navigate('RecordForm', { mode: 'create', direction })}
      />
      <View>
        <Button label={t('importing.title')} variant="plain" onPress={() => navigation.navigate('Import')} />
        {registerSize.data === 0 && (
          <Button
            label={t('backup.restore.action')}
            variant="plain"
            onPress={() => navigation.navigate('Restore')}
          />
        )}
      </View>
    </EmptyState>
  );
}

export function EmptyFilteredLedger({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon={ListFilter}
      title={t('ledger.filters.emptyTitle')}
      description={t('ledger.filters.emptyDescription')}
    >
      <Button label={t('ledger.filters.clear')} variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}

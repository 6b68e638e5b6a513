import QrCode from 'lucide-react-native/icons/qr-code';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';

import type { RecordFilter } from '../../domain/records/recordFilter';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface EmptySearchProps {
  filter: RecordFilter;
  onSearchAll: () => void;
  onSearchExtended: () => void;
}

function NoMatches({ filter, onSearchAll, onSearchExtended }: EmptySearchProps) {
  const { t } = useLocalization();
  useAnnouncement(t('search.noMatches.title'));
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatches.title')}
      description={t('search.noMatches.description')}
    >
      {filter.direction && (
        <Button label={t('search.noMatches.searchAll')} variant="secondary" onPress={onSearchAll} />
      )}
      {!filter.search?.isExtended && (
        <Button label={t('search.noMatches.searchExtended')} variant="secondary" onPress={onSearchExtended} />
      )}
    </EmptyState>
  );
}

export function EmptySearch(props: EmptySearchProps) {
  const { t } = useLocalization();
  const { search, recordIds } = props.filter;
  if (search) return <NoMatches {...props} />;
  if (recordIds) {
    return (
      <EmptyState
        icon={QrCode}
        title={t('search.unknownLabel.title')}
        description={t('search.unknownLabel.description')}
      />
    );
  }
  return (
    <EmptyState
      icon={Search}
      title={t('search.noRecords.title')}
      description={t('search.noRecords.description')}
    />
  );
}

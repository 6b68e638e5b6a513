import QrCode from 'lucide-react-native/icons/qr-code';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';

import { describeError } from '../../domain/errors/domainError';
import { createTakenNumberError } from '../../domain/numbering/takenNumbers';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { useLocalization } from '../../i18n/useLocalization';
import { useRetiredNumber } from '../../queries/numberLog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface EmptySearchProps {
  /** The text as typed. `filter` holds only its normalized words. */
  query: string;
  filter: RecordFilter;
  onSearchAll: () => void;
  onSearchExtended: () => void;
}

function NoMatches({ query, filter, onSearchAll, onSearchExtended }: EmptySearchProps) {
  const { t } = useLocalization();
  const { data: retiredNumber } = useRetiredNumber({ registerNo: query, direction: filter.direction });
  useAnnouncement(t('search.noMatches.title'));
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatches.title')}
      description={
        retiredNumber
          ? describeError(t, createTakenNumberError(retiredNumber))
          : t('search.noMatches.description')
      }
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

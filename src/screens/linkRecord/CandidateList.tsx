import { hashKey } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordRow } from '../../components/recordList/RecordRow';
import type { RecordListItem } from '../../domain/lists/recordPages';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../queries/useToday';
import { EmptyState } from '../../ui/EmptyState';
import { screenContent, spacing } from '../../ui/tokens';

interface CandidateListProps {
  candidates: RecordListItem[];
  /** The filter that `candidates` match. */
  filter: RecordFilter;
  onEndReached: () => void;
  onSelect: (candidate: RecordListItem) => void;
}

export function CandidateList({ candidates, filter, onEndReached, onSelect }: CandidateListProps) {
  const { t } = useLocalization();
  const today = useToday();
  const insets = useSafeAreaInsets();

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={filter.search ? SearchX : Link}
        title={t(filter.search ? 'search.noMatches.title' : 'detail.links.emptyTitle')}
        description={t(filter.search ? 'search.noMatches.description' : 'detail.links.emptyDescription')}
      />
    );
  }

  return (
    <FlatList
      // Resets the scroll position for a new search.
      key={hashKey([filter])}
      data={candidates}
      renderItem={({ item: candidate, index }) => (
        <RecordRow
          record={candidate}
          today={today}
          isFirst={index === 0}
          isLast={index === candidates.length - 1}
          search={filter.search}
          onPress={onSelect}
        />
      )}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContent, { paddingBottom: spacing.xl + insets.bottom }]}
    />
  );
}

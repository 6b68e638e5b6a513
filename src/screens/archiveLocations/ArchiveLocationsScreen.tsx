import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent } from '../../components/QueryContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { ArchiveLocation } from '../../domain/archive/archiveLocations';
import { useLocalization } from '../../i18n/useLocalization';
import { useArchiveLocations } from '../../queries/archiveLocations';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { screenContent, spacing } from '../../ui/tokens';

interface LocationRowProps extends ArchiveLocation {
  isFirst: boolean;
  isLast: boolean;
}

const LocationRow = memo(function LocationRow({ name, recordCount, isFirst, isLast }: LocationRowProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={name}
        subtitle={t('common.recordCount', { count: recordCount })}
        leading={<IconTile glyph={Archive} />}
        onPress={() => navigation.navigate('RecordList', { title: name, filter: { archiveLocation: name } })}
      />
    </CardSegment>
  );
});

export function ArchiveLocationsScreen() {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const query = useArchiveLocations();
  useScreenHeader({ title: t('archive.title') });

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderLocations(locations: ArchiveLocation[]) {
    if (locations.length === 0) {
      return (
        <EmptyState
          icon={Archive}
          title={t('archive.emptyTitle')}
          description={t('archive.emptyDescription')}
        />
      );
    }
    return (
      <FlatList
        data={locations}
        keyExtractor={(location) => location.name}
        renderItem={({ item, index }) => (
          <LocationRow {...item} isFirst={index === 0} isLast={index === locations.length - 1} />
        )}
        initialNumToRender={15}
        ListFooterComponent={query.hasNextPage ? LoadingState : null}
        onEndReached={loadNextPage}
        contentContainerStyle={[screenContent, { paddingBottom: spacing.xl + insets.bottom }]}
      />
    );
  }

  return <QueryContent query={query}>{renderLocations}</QueryContent>;
}

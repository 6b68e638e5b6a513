import { StyleSheet, View } from 'react-native';

import { ArchiveLocationsLink } from '../../components/ArchiveLocationsLink';
import { useLocalization } from '../../i18n/useLocalization';
import { useListTotal, type RecordPagesQuery } from '../../queries/recordLists';
import { SectionTitle } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

function MatchCount({ query }: { query: RecordPagesQuery }) {
  const { t } = useLocalization();
  const count = useListTotal(query);
  const countText = count === undefined ? undefined : t('search.matchCount', { count });
  useAnnouncement(countText);
  return <SectionTitle>{countText ?? t('search.matches')}</SectionTitle>;
}

function HeaderContent({ query }: { query: RecordPagesQuery }) {
  const { t } = useLocalization();
  if (query.data?.filter.search) return <MatchCount query={query} />;
  if (query.data?.filter.recordIds) return <SectionTitle>{t('search.labelRecord')}</SectionTitle>;
  return (
    <>
      <ArchiveLocationsLink />
      <SectionTitle>{t('search.recent')}</SectionTitle>
    </>
  );
}

export function SearchListHeader({ query }: { query: RecordPagesQuery }) {
  return (
    <View style={styles.header}>
      <HeaderContent query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

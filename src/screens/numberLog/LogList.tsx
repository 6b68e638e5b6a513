import { useMemo } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent } from '../../components/QueryContent';
import { describeLogSection } from '../../domain/numbering/log/describeLog';
import type { LogLine } from '../../domain/numbering/log/logLines';
import type { LogPage } from '../../domain/numbering/log/logPages';
import type { LogSection } from '../../domain/numbering/log/logSections';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { useLogGroups } from '../../queries/numberLog';
import { LoadingState } from '../../ui/LoadingState';
import { SectionTitle } from '../../ui/Section';
import { screenContent, spacing } from '../../ui/tokens';
import { LogRow } from './LogRow';

interface LogItem {
  key: string;
  section: LogSection;
  line: LogLine;
  isFirst: boolean;
  isLast: boolean;
}

function buildItems(groups: LogPage['groups']): LogItem[] {
  return groups.flatMap(({ section, lines }) =>
    lines.map((line, index) => ({
      key: line.key,
      section,
      line,
      isFirst: index === 0,
      isLast: index === lines.length - 1,
    })),
  );
}

export function LogList({ sections }: { sections: readonly LogSection[] }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const categories = useCategories().data ?? [];
  const { data: groups, isError, refetch, hasNextPage, fetchNextPage } = useLogGroups(sections);
  const items = useMemo(() => groups && buildItems(groups), [groups]);

  function renderItem({ item: { section, line, isFirst, isLast } }: ListRenderItemInfo<LogItem>) {
    return (
      <>
        {isFirst && (
          <View style={styles.heading}>
            <SectionTitle>{describeLogSection(t, section, categories)}</SectionTitle>
          </View>
        )}
        <LogRow line={line} isFirst={isFirst} isLast={isLast} />
      </>
    );
  }

  return (
    <QueryContent query={{ data: items, isError, refetch }}>
      {(loadedItems) => (
        <FlatList
          data={loadedItems}
          renderItem={renderItem}
          initialNumToRender={15}
          windowSize={11}
          onEndReached={() => fetchNextPage({ cancelRefetch: false })}
          ListFooterComponent={hasNextPage ? LoadingState : null}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContent, paddingTop: 0 },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

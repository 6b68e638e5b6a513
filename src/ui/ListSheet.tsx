import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment } from './Card';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';
import type { SheetController } from './useSheet';

interface ListSheetProps<Item> {
  controller: SheetController;
  title: string;
  description?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  footer?: ReactNode;
}

/** A sheet with one card of any number of rows, which are virtualized. */
export function ListSheet<Item>({
  controller,
  title,
  description,
  items,
  renderItem,
  footer,
}: ListSheetProps<Item>) {
  return (
    <Sheet {...controller.sheetProps} title={title} isScrollable={false} footer={footer}>
      <FlatList
        data={items}
        initialNumToRender={20}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          description ? (
            <Text variant="detail" color="textSecondary" style={styles.description}>
              {description}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});

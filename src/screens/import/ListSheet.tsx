import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import type { SheetController } from '../../ui/useSheet';

interface ListSheetProps<Item> {
  controller: SheetController;
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Virtualized, because every row of a file can be in one list. */
export function ListSheet<Item>({ controller, title, items, renderItem }: ListSheetProps<Item>) {
  return (
    <Sheet {...controller.sheetProps} title={title} isScrollable={false}>
      <FlatList
        data={items}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

export const listItemStyles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });

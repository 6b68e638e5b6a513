import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment } from './Card';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { spacing } from './tokens';
import type { SheetController } from './useSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Shown at the end of the row, such as a count. */
  detail?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  controller: SheetController;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Runs after the sheet has closed. */
  onSelect: (value: Value) => void;
}

/** Chooses one of any number of options. */
export function OptionSheet<Value>({ controller, title, options, value, onSelect }: OptionSheetProps<Value>) {
  return (
    <Sheet {...controller.sheetProps} title={title} isScrollable={false}>
      <FlatList
        data={options}
        initialNumToRender={20}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        renderItem={({ item: option, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
            <OptionRow
              title={option.label}
              subtitle={option.description}
              value={option.detail}
              leading={option.leading}
              isSelected={option.value === value}
              isDisabled={option.isDisabled}
              onPress={() => controller.closeThen(() => onSelect(option.value))}
            />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });

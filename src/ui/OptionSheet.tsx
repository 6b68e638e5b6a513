import type { ReactNode } from 'react';

import { ListSheet } from './ListSheet';
import { OptionRow } from './OptionRow';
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
    <ListSheet
      controller={controller}
      title={title}
      items={options}
      renderItem={(option) => (
        <OptionRow
          title={option.label}
          subtitle={option.description}
          value={option.detail}
          leading={option.leading}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => controller.closeThen(() => onSelect(option.value))}
        />
      )}
    />
  );
}

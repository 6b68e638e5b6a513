import type { ComponentType } from 'react';

export interface DialogAction<ActionId extends string = string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<ActionId extends string = string> {
  title: string;
  message: string;
  /** At most two, because Android drops buttons past the third. */
  actions: [] | [DialogAction<ActionId>] | [DialogAction<ActionId>, DialogAction<ActionId>];
  cancelLabel: string;
}

export interface DatePickerProps {
  title: string;
  /** `YYYY-MM-DD`. */
  initialDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface Dialogs {
  /** Resolves to the id of the chosen action, or to null when the user cancels. */
  showDialog<ActionId extends string>(request: DialogRequest<ActionId>): Promise<ActionId | null>;
  /** Open for as long as it is mounted. It calls exactly one of its two callbacks. */
  DatePicker: ComponentType<DatePickerProps>;
}

import { ListRow } from '../../ui/ListRow';
import { OptionSheet, type SheetOption } from '../../ui/OptionSheet';
import { useSheet } from '../../ui/useSheet';

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the chosen option and opens the sheet of all options. */
export function ChoiceRow<Value>({ title, subtitle, ...sheetProps }: ChoiceRowProps<Value>) {
  const sheet = useSheet();
  const chosenOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow title={title} subtitle={subtitle} value={chosenOption?.label} onPress={sheet.open} />
      <OptionSheet controller={sheet} title={title} {...sheetProps} />
    </>
  );
}

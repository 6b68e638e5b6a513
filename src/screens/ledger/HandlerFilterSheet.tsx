import { useLocalization } from '../../i18n/useLocalization';
import { useHandlers } from '../../queries/recordLists';
import { OptionSheet } from '../../ui/OptionSheet';
import type { SheetController } from '../../ui/useSheet';

interface HandlerFilterSheetProps {
  controller: SheetController;
  /** Undefined matches every handler, and an empty string the records without one. */
  handler: string | undefined;
  onChange: (handler: string | undefined) => void;
}

export function HandlerFilterSheet({ controller, handler, onChange }: HandlerFilterSheetProps) {
  const { t } = useLocalization();
  const { data: handlers = [] } = useHandlers({ isEnabled: controller.sheetProps.isOpen });
  const options = [
    { value: undefined, label: t('ledger.filters.allHandlers') },
    ...handlers.map((name) => ({ value: name, label: name })),
    { value: '', label: t('ledger.filters.noHandler') },
  ];
  return (
    <OptionSheet
      controller={controller}
      title={t('common.fields.handler')}
      options={options}
      value={handler}
      onSelect={onChange}
    />
  );
}

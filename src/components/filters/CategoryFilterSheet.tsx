import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { OptionSheet } from '../../ui/OptionSheet';
import type { SheetController } from '../../ui/useSheet';

interface CategoryFilterSheetProps {
  controller: SheetController;
  /** Undefined matches every category. */
  categoryId: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

/** Lists deactivated categories too, because their records remain. */
export function CategoryFilterSheet({ controller, categoryId, onChange }: CategoryFilterSheetProps) {
  const { t } = useLocalization();
  const { data: categories = [] } = useCategories();
  const options = [
    { value: undefined, label: t('categories.all') },
    ...categories.map(({ id, name, code }) => ({ value: id, label: t('categories.label', { code, name }) })),
  ];
  return (
    <OptionSheet
      controller={controller}
      title={t('common.fields.category')}
      options={options}
      value={categoryId}
      onSelect={onChange}
    />
  );
}

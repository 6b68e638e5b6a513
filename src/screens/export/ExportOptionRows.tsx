import { EXPORT_FORMAT_ICONS } from '../../components/exports/exportFileAppearance';
import { CategoryFilterSheet } from '../../components/filters/CategoryFilterSheet';
import { StatusFilterSheet } from '../../components/filters/StatusFilterSheet';
import { EXPORT_FORMATS, type ExportFormat } from '../../domain/exports/exportFile';
import { RECORD_LIMITS_BY_FORMAT } from '../../domain/exports/exportPlan';
import { describeStatuses } from '../../domain/exports/describeFilter';
import type { RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheet } from '../../ui/useSheet';

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** An undefined value selects every status. */
export function StatusesRow({ value, onChange }: ChoiceProps<RecordStatus[] | undefined>) {
  const localization = useLocalization();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        title={localization.t('exporting.statuses')}
        value={describeStatuses(localization, value)}
        onPress={sheet.open}
      />
      <StatusFilterSheet controller={sheet} statuses={value} onChange={onChange} />
    </>
  );
}

/** An undefined value selects every category. */
export function CategoryRow({ value, onChange }: ChoiceProps<string | undefined>) {
  const { t } = useLocalization();
  const sheet = useSheet();
  const category = useCategories().data?.find(({ id }) => id === value);
  return (
    <>
      <ListRow
        title={t('common.fields.category')}
        value={category?.name ?? t('common.all.categories')}
        onPress={sheet.open}
      />
      <CategoryFilterSheet controller={sheet} categoryId={value} onChange={onChange} />
    </>
  );
}

export function FormatRow({ value, onChange }: ChoiceProps<ExportFormat>) {
  const { t } = useLocalization();
  const sheet = useSheet();
  const title = t('exporting.format');
  const options = EXPORT_FORMATS.map((format) => ({
    value: format,
    label: t(`exporting.formats.${format}`),
    description: t(`exporting.formatDescriptions.${format}`, { limit: RECORD_LIMITS_BY_FORMAT[format] }),
    leading: <IconTile glyph={EXPORT_FORMAT_ICONS[format]} />,
  }));
  return (
    <>
      <ListRow title={title} value={t(`exporting.formats.${value}`)} onPress={sheet.open} />
      <OptionSheet controller={sheet} title={title} options={options} value={value} onSelect={onChange} />
    </>
  );
}

import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { CategoryFilterSheet } from '../../components/filters/CategoryFilterSheet';
import { StatusFilterSheet } from '../../components/filters/StatusFilterSheet';
import type { Direction } from '../../domain/records/record';
import type { Translate } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { Pill, PillRow } from '../../ui/Pill';
import { useSheet } from '../../ui/useSheet';
import { FilterPill } from './FilterPill';
import { HandlerFilterSheet } from './HandlerFilterSheet';
import type { LedgerFilters } from './ledgerFilters';

interface LedgerFilterBarProps {
  direction: Direction;
  filters: LedgerFilters;
  /** Under the other filters. Undefined until it has loaded. */
  overdueCount: number | undefined;
  onChange: (changes: LedgerFilters) => void;
}

function describeStatuses(t: Translate, { statuses = [] }: LedgerFilters): string | undefined {
  const [firstStatus] = statuses;
  if (statuses.length > 1) return t('ledger.filters.statusCount', { count: statuses.length });
  return firstStatus && t(`common.statuses.${firstStatus}`);
}

export function LedgerFilterBar({ direction, filters, overdueCount, onChange }: LedgerFilterBarProps) {
  const { t } = useLocalization();
  const { data: categories } = useCategories();
  const statusSheet = useSheet();
  const categorySheet = useSheet();
  const handlerSheet = useSheet();
  const { statuses, categoryId, handler, isOverdueOnly = false } = filters;
  const toggleOverdue = () => onChange({ isOverdueOnly: !isOverdueOnly });
  return (
    <>
      <PillRow>
        {direction === 'in' && (
          <Pill
            label={
              overdueCount
                ? t('ledger.filters.overdueCount', { count: overdueCount })
                : t('common.overdueRecords')
            }
            icon={ClockAlert}
            tone={overdueCount ? 'danger' : 'accent'}
            isSelected={isOverdueOnly}
            onPress={toggleOverdue}
            onClear={toggleOverdue}
          />
        )}
        <FilterPill
          name={t('common.fields.status')}
          value={describeStatuses(t, filters)}
          onPress={statusSheet.open}
          onClear={() => onChange({ statuses: undefined })}
        />
        <FilterPill
          name={t('common.fields.category')}
          value={categories?.find((category) => category.id === categoryId)?.name}
          onPress={categorySheet.open}
          onClear={() => onChange({ categoryId: undefined })}
        />
        {direction === 'in' && (
          <FilterPill
            name={t('common.fields.handler')}
            value={handler === '' ? t('ledger.filters.noHandler') : handler}
            onPress={handlerSheet.open}
            onClear={() => onChange({ handler: undefined })}
          />
        )}
      </PillRow>
      <StatusFilterSheet
        controller={statusSheet}
        statuses={statuses}
        onChange={(value) => onChange({ statuses: value })}
      />
      <CategoryFilterSheet
        controller={categorySheet}
        categoryId={categoryId}
        onChange={(value) => onChange({ categoryId: value })}
      />
      <HandlerFilterSheet
        controller={handlerSheet}
        handler={handler}
        onChange={(value) => onChange({ handler: value })}
      />
    </>
  );
}

import Layers from 'lucide-react-native/icons/layers';

import { RECORD_STATUSES, type RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import type { SheetController } from '../../ui/useSheet';
import { STATUS_APPEARANCES } from '../StatusChip';

interface StatusFilterSheetProps {
  controller: SheetController;
  /** Undefined matches every status. */
  statuses: readonly RecordStatus[] | undefined;
  /** Runs on each tap, with the statuses in workflow order. */
  onChange: (statuses: RecordStatus[] | undefined) => void;
}

export function StatusFilterSheet({ controller, statuses = [], onChange }: StatusFilterSheetProps) {
  const { t } = useLocalization();

  function toggleStatus(toggledStatus: RecordStatus) {
    const nextStatuses = RECORD_STATUSES.filter((status) =>
      status === toggledStatus ? !statuses.includes(status) : statuses.includes(status),
    );
    onChange(nextStatuses.length > 0 ? nextStatuses : undefined);
  }

  return (
    <Sheet
      {...controller.sheetProps}
      title={t('common.fields.status')}
      footer={<Button label={t('common.done')} onPress={controller.close} />}
    >
      <Card>
        <OptionRow
          role="checkbox"
          title={t('ledger.filters.allStatuses')}
          leading={<IconTile glyph={Layers} />}
          isSelected={statuses.length === 0}
          onPress={() => onChange(undefined)}
        />
        {RECORD_STATUSES.map((status) => (
          <OptionRow
            key={status}
            role="checkbox"
            title={t(`common.statuses.${status}`)}
            leading={
              <IconTile glyph={STATUS_APPEARANCES[status].icon} tone={STATUS_APPEARANCES[status].tone} />
            }
            isSelected={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

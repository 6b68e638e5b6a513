import { RECORD_STATUSES, type RecordStatus } from '../../domain/records/record';
import { classifyStatusChange } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { IconTile } from '../../ui/IconTile';
import { OptionSheet } from '../../ui/OptionSheet';
import type { SheetController } from '../../ui/useSheet';
import { STATUS_APPEARANCES } from '../StatusChip';

interface StatusSheetProps {
  controller: SheetController;
  /** The status with the check mark. */
  value?: RecordStatus;
  /** Statuses more than one step before this one are disabled. */
  savedStatus?: RecordStatus;
  /** Runs after the sheet has closed. */
  onSelect: (status: RecordStatus) => void;
}

export function StatusSheet({ controller, value, savedStatus = 'pending', onSelect }: StatusSheetProps) {
  const { t } = useLocalization();
  const options = RECORD_STATUSES.map((status) => {
    const { icon, tone } = STATUS_APPEARANCES[status];
    const isDisabled = classifyStatusChange(savedStatus, status) === 'refused';
    return {
      value: status,
      label: t(`common.statuses.${status}`),
      description: isDisabled ? t('detail.status.oneStepBack') : undefined,
      leading: <IconTile glyph={icon} tone={tone} />,
      isDisabled,
    };
  });
  return (
    <OptionSheet<RecordStatus | undefined>
      controller={controller}
      title={t('common.fields.status')}
      options={options}
      value={value}
      onSelect={(status) => status && onSelect(status)}
    />
  );
}

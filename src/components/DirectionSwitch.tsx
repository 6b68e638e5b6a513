import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { DIRECTIONS, type Direction } from '../domain/records/record';
import { useLocalization } from '../i18n/useLocalization';
import { SegmentedControl } from '../ui/SegmentedControl';

const DIRECTION_ICONS = { in: ArrowDownLeft, out: ArrowUpRight };

interface DirectionSwitchProps {
  value: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionSwitch({ value, onChange }: DirectionSwitchProps) {
  const { t } = useLocalization();
  const options = DIRECTIONS.map((direction) => ({
    value: direction,
    label: t(`common.directions.${direction}`),
    icon: DIRECTION_ICONS[direction],
  }));
  return (
    <SegmentedControl label={t('common.direction')} options={options} value={value} onChange={onChange} />
  );
}

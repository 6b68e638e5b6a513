import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import type { RecordStatus } from '../domain/records/record';
import { useLocalization } from '../i18n/useLocalization';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/colors';
import type { IconGlyph } from '../ui/Icon';

export const STATUS_APPEARANCES: Record<RecordStatus, { tone: Tone; icon: IconGlyph }> = {
  pending: { tone: 'warning', icon: CircleDashed },
  in_progress: { tone: 'info', icon: CircleDotDashed },
  completed: { tone: 'success', icon: CircleCheck },
  archived: { tone: 'neutral', icon: Archive },
};

export function StatusChip({ status }: { status: RecordStatus }) {
  const { t } = useLocalization();
  return <Badge label={t(`common.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function OverdueChip() {
  const { t } = useLocalization();
  return <Badge label={t('common.overdue')} tone="dangerSolid" icon={ClockAlert} />;
}

export function VoidedChip() {
  const { t } = useLocalization();
  return <Badge label={t('common.voided')} tone="neutral" icon={Ban} />;
}

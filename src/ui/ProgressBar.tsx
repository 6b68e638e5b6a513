import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = totalCount > 0 ? Math.min(100, Math.round((100 * completedCount) / totalCount)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));

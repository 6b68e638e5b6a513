import { View } from 'react-native';

import { DUE_SOON_DAY_COUNT, type Figure, type Overview } from '../../domain/overview/overview';
import { useLocalization } from '../../i18n/useLocalization';
import type { ColorName } from '../../ui/colors';
import { Text } from '../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenList } from './useOpenList';

/** From this count on, the display size is wider than a third of a small phone. */
const MIN_LONG_COUNT = 1000;

interface FigureTileProps {
  name: string;
  listTitle?: string;
  figure: Figure;
  color?: ColorName;
  isCompact: boolean;
}

function FigureTile({ name, listTitle = name, figure, color, isCompact }: FigureTileProps) {
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();
  const openList = useOpenList();
  return (
    <Touchable
      label={t('overview.figure', { name, count: figure.count })}
      onPress={() => openList(listTitle, figure.filter)}
      style={styles.tile}
    >
      <Text variant={isCompact ? 'heading' : 'display'} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(figure.count)}
      </Text>
      <Text variant="caption" color="textTertiary">
        {name}
      </Text>
    </Touchable>
  );
}

export function FigureTiles({ overview: { overdue, dueSoon, open } }: { overview: Overview }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const isCompact = open.count >= MIN_LONG_COUNT;
  const cellStyle = useIsLargeText() ? styles.fullCell : styles.thirdCell;
  return (
    <View style={styles.tiles}>
      <View style={cellStyle}>
        <FigureTile
          name={t('common.overdue')}
          figure={overdue}
          color={overdue.count > 0 ? 'danger' : undefined}
          isCompact={isCompact}
        />
      </View>
      <View style={cellStyle}>
        <FigureTile
          name={t('overview.dueSoon', { dayCount: DUE_SOON_DAY_COUNT })}
          figure={dueSoon}
          isCompact={isCompact}
        />
      </View>
      <View style={cellStyle}>
        <FigureTile
          name={t('overview.open')}
          listTitle={t('overview.openList')}
          figure={open}
          isCompact={isCompact}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thirdCell: { flex: 1 },
  fullCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

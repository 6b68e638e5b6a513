import { View } from 'react-native';

import { DUE_SOON_DAY_COUNT, type Figure, type Overview } from '../../domain/overview/overview';
import { useLocalization } from '../../i18n/useLocalization';
import type { ColorName } from '../../ui/colors';
import { useIsLargeText } from '../../ui/fontScale';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenList } from './useOpenList';

/** From this count on, a figure is wider than a third of a small phone. */
const MIN_WIDE_COUNT = 1000;

interface FigureTileProps {
  name: string;
  listTitle?: string;
  figure: Figure;
  color?: ColorName;
  /** Otherwise the tile is as wide as its content, and the row of tiles wraps. */
  hasEqualWidth: boolean;
}

function FigureTile({ name, listTitle = name, figure, color, hasEqualWidth }: FigureTileProps) {
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();
  const openList = useOpenList();
  return (
    <Touchable
      label={t('overview.figure', { name, count: figure.count })}
      onPress={() => openList(listTitle, figure.filter)}
      style={[styles.tile, hasEqualWidth && styles.equalTile]}
    >
      <Text variant="display" color={color}>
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
  const hasEqualWidth = !useIsLargeText() && open.count < MIN_WIDE_COUNT;
  return (
    <View style={styles.tiles}>
      <FigureTile
        name={t('common.overdueRecords')}
        figure={overdue}
        color={overdue.count > 0 ? 'danger' : undefined}
        hasEqualWidth={hasEqualWidth}
      />
      <FigureTile
        name={t('overview.dueSoon', { dayCount: DUE_SOON_DAY_COUNT })}
        figure={dueSoon}
        hasEqualWidth={hasEqualWidth}
      />
      <FigureTile
        name={t('overview.open')}
        listTitle={t('overview.openList')}
        figure={open}
        hasEqualWidth={hasEqualWidth}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalTile: { flexBasis: 0 },
}));

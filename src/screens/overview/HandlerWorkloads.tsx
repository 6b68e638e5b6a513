import { useState } from 'react';
import { View } from 'react-native';

import type { HandlerWorkload } from '../../domain/overview/overview';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, ROW_INSET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenList } from './useOpenList';

const INITIAL_ROW_COUNT = 6;
const FURTHER_ROW_COUNT = 30;

function WorkloadRow({ workload, maxCount }: { workload: HandlerWorkload; maxCount: number }) {
  const { handler, open, overdueCount } = workload;
  const { t } = useLocalization();
  const styles = useStyles();
  const openList = useOpenList();
  const name = handler === '' ? t('ledger.filters.noHandler') : handler;
  const openText = t('overview.openCount', { count: open.count });
  const overdueText = overdueCount > 0 ? t('overview.overdueCount', { count: overdueCount }) : null;
  const onTimeCount = open.count - overdueCount;
  return (
    <Touchable
      label={[name, openText, overdueText].filter(Boolean).join(', ')}
      onPress={() => openList(name, open.filter)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="caption" color="textTertiary">
          {openText}
          {overdueText && ' · '}
          <Text variant="caption" color="danger">
            {overdueText}
          </Text>
        </Text>
      </View>
      <View style={styles.track}>
        {overdueCount > 0 && <View style={[styles.bar, styles.overdueBar, { flex: overdueCount }]} />}
        {onTimeCount > 0 && <View style={[styles.bar, { flex: onTimeCount }]} />}
        <View style={{ flex: maxCount - open.count }} />
      </View>
    </Touchable>
  );
}

export function HandlerWorkloads({ workloads }: { workloads: HandlerWorkload[] }) {
  const { t } = useLocalization();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const shownWorkloads = workloads.slice(0, rowCount);
  const maxCount = Math.max(...shownWorkloads.map((workload) => workload.open.count));
  return (
    <Section title={t('overview.byHandler')}>
      {workloads.length === 0 ? (
        <Card isPadded>
          <Text variant="detail" color="textSecondary">
            {t('overview.nothingOpen')}
          </Text>
        </Card>
      ) : (
        <Card>
          {shownWorkloads.map((workload) => (
            <WorkloadRow key={workload.handler} workload={workload} maxCount={maxCount} />
          ))}
          {workloads.length > rowCount && (
            <Button
              label={t('overview.showMoreHandlers')}
              variant="plain"
              size="small"
              onPress={() => setRowCount(rowCount + FURTHER_ROW_COUNT)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingHorizontal: ROW_INSET, paddingVertical: 11 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  track: { flexDirection: 'row', gap: 2 },
  bar: { height: 6, minWidth: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  overdueBar: { backgroundColor: colors.danger },
}));

import { StyleSheet, View } from 'react-native';

import { RECORD_STATUSES, type RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface StatusStepsProps {
  status: RecordStatus;
  isReadOnly: boolean;
  onSelect: (status: RecordStatus) => void;
}

export function StatusSteps({ status, isReadOnly, onSelect }: StatusStepsProps) {
  const { t } = useLocalization();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const currentIndex = RECORD_STATUSES.indexOf(status);
  const activeColor = isReadOnly ? 'textSecondary' : 'accent';
  return (
    <Card>
      <View
        role="radiogroup"
        aria-label={t('common.fields.status')}
        style={[styles.steps, isLargeText && styles.largeSteps]}
      >
        {RECORD_STATUSES.map((step, index) => {
          const label = t(`common.statuses.${step}`);
          const isCurrent = index === currentIndex;
          const barColor = index <= currentIndex ? colors[activeColor] : colors.surfaceMuted;
          return (
            <Touchable
              key={step}
              role="radio"
              label={label}
              aria-checked={isCurrent}
              disabled={isReadOnly}
              onPress={() => onSelect(step)}
              style={[styles.step, isLargeText && styles.largeStep]}
            >
              <View style={[styles.bar, { backgroundColor: barColor }]} />
              <Text
                variant="chip"
                numberOfLines={1}
                adjustsFontSizeToFit
                color={isCurrent ? activeColor : 'textTertiary'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', columnGap: spacing.xs, paddingHorizontal: spacing.md },
  // No flexBasis: on a narrow phone, a long label takes room from the short ones.
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  largeSteps: { flexWrap: 'wrap' },
  largeStep: { minWidth: '45%' },
  bar: { height: 5, borderRadius: radius.round },
});

import { StyleSheet, View } from 'react-native';

import { RECORD_STATUSES, type RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { useIsLargeText } from '../../ui/fontScale';
import { StepMarker } from '../../ui/StepMarker';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface StatusStepsProps {
  status: RecordStatus;
  isReadOnly: boolean;
  onSelect: (status: RecordStatus) => void;
}

export function StatusSteps({ status, isReadOnly, onSelect }: StatusStepsProps) {
  const { t } = useLocalization();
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
          return (
            <Touchable
              key={step}
              role="radio"
              label={label}
              aria-checked={index === currentIndex}
              disabled={isReadOnly}
              onPress={() => onSelect(step)}
              style={[styles.step, isLargeText && styles.largeStep]}
            >
              <StepMarker label={label} index={index} currentIndex={currentIndex} activeColor={activeColor} />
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
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  largeSteps: { flexWrap: 'wrap' },
  largeStep: { flexBasis: '45%' },
});

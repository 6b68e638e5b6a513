import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { StepMarker } from '../../ui/StepMarker';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STEP_NAMES = ['sheet', 'columns', 'preview'] as const;

interface StepHeadingProps {
  stepName: (typeof STEP_NAMES)[number];
  title: string;
  description: string;
}

export function StepHeading({ stepName, title, description }: StepHeadingProps) {
  const { t } = useLocalization();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const position = t('importing.steps.position', {
    stepNumber: stepIndex + 1,
    stepCount: STEP_NAMES.length,
    name: t(`importing.steps.${stepName}`),
  });
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View accessible aria-label={position} style={styles.steps}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={styles.step}>
            <StepMarker label={t(`importing.steps.${name}`)} index={index} currentIndex={stepIndex} />
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  texts: { gap: spacing.xs },
});

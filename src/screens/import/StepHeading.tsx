import { View } from 'react-native';

import { FailureNotice } from '../../components/FailureNotice';
import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STEP_NAMES = ['sheet', 'columns', 'preview'] as const;

interface StepHeadingProps {
  stepName: (typeof STEP_NAMES)[number];
  title: string;
  description: string;
  error: Error | null;
}

export function StepHeading({ stepName, title, description, error }: StepHeadingProps) {
  const { t } = useLocalization();
  const styles = useStyles();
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
            <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
            <Text
              variant={index === stepIndex ? 'captionStrong' : 'caption'}
              color={index === stepIndex ? 'accent' : 'textTertiary'}
            >
              {t(`importing.steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <FailureNotice error={error} fallbackKey="common.errors.unexpected" />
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

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.lg },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
  texts: { gap: spacing.xs },
}));

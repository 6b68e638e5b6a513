import { useLocalization } from '../i18n/useLocalization';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

/** The app reports no crashes, so this line is all that a user can pass on to someone who helps. */
export function TechnicalDetails({ error }: { error: unknown }) {
  const { t } = useLocalization();
  return (
    <Text selectable variant="caption" color="textTertiary" align="center" style={{ paddingTop: spacing.sm }}>
      {t('startup.technicalDetails', { details: String(error) })}
    </Text>
  );
}

import { FailureNotice } from '../../components/FailureNotice';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

interface ContinueFooterProps {
  /** Disables the button and says why. */
  obstacle?: string;
  error: Error | null;
  onContinue: () => void;
}

export function ContinueFooter({ obstacle, error, onContinue }: ContinueFooterProps) {
  const { t } = useLocalization();
  return (
    <>
      <FailureNotice error={error} fallbackKey="common.errors.unexpected" />

      {obstacle !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {obstacle}
        </Text>
      )}
      <Button label={t('common.continue')} isDisabled={obstacle !== undefined} onPress={onContinue} />
    </>
  );
}

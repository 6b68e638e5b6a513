import { FailureNotice } from '../../components/FailureNotice';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

interface ContinueFooterProps {
  /** Disables the button and says why. */
  disabledReason?: string;
  error: Error | null;
  onContinue: () => void;
}

export function ContinueFooter({ disabledReason, error, onContinue }: ContinueFooterProps) {
  const { t } = useLocalization();
  return (
    <>
      <FailureNotice error={error} fallbackKey="common.errors.unexpected" />

      {disabledReason !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
      <Button label={t('common.continue')} isDisabled={disabledReason !== undefined} onPress={onContinue} />
    </>
  );
}

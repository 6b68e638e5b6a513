import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

interface ContinueFooterProps {
  /** Disables the button and says why. */
  obstacle: string | undefined;
  onContinue: () => void;
}

export function ContinueFooter({ obstacle, onContinue }: ContinueFooterProps) {
  const { t } = useLocalization();
  return (
    <>
      {obstacle !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {obstacle}
        </Text>
      )}
      <Button label={t('common.continue')} isDisabled={obstacle !== undefined} onPress={onContinue} />
    </>
  );
}

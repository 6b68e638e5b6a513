import { useLocalization } from '../i18n/useLocalization';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface SheetFormButtonsProps {
  /** Defaults to Save. */
  submitLabel?: string;
  /** Defaults to Cancel. */
  cancelLabel?: string;
  isBusy: boolean | undefined;
  onSubmit: () => void;
  onCancel: () => void;
}

/** The footer of a form in a sheet. One row stays above the keyboard, also on a small phone. */
export function SheetFormButtons({
  submitLabel,
  cancelLabel,
  isBusy,
  onSubmit,
  onCancel,
}: SheetFormButtonsProps) {
  const { t } = useLocalization();
  return (
    <ButtonRow>
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      <Button label={submitLabel ?? t('common.save')} isBusy={isBusy} onPress={onSubmit} />
    </ButtonRow>
  );
}

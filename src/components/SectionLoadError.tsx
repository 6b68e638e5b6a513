import { useLocalization } from '../i18n/useLocalization';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

/** Replaces one section whose read failed, while the rest of the screen stays usable. */
export function SectionLoadError({ title, onRetry }: { title: string; onRetry: () => void }) {
  const { t } = useLocalization();
  return (
    <Section title={title}>
      <Notice
        tone="danger"
        title={t('common.errors.loadFailedTitle')}
        message={t('common.errors.loadFailed')}
      />
      <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
    </Section>
  );
}

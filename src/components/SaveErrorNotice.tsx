import { describeError } from '../domain/errors/domainError';
import { useLocalization } from '../i18n/useLocalization';
import { Notice } from '../ui/Notice';

/** Says why a form's write failed. Renders nothing while `error` is null. */
export function SaveErrorNotice({ error }: { error: Error | null }) {
  const { t } = useLocalization();
  if (error === null) return null;
  return <Notice tone="danger" message={describeError(t, error, 'common.errors.saveFailed')} />;
}

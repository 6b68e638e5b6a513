import { describeError } from '../domain/errors/domainError';
import { JobCancelledError } from '../domain/jobs/jobControl';
import type { MessageKey } from '../i18n/localization';
import { useLocalization } from '../i18n/useLocalization';
import { Notice } from '../ui/Notice';

interface FailureNoticeProps {
  error: Error | null;
  title?: string;
  fallbackKey: MessageKey;
}

/** Renders nothing without an error, or when the user cancelled the job. */
export function FailureNotice({ error, title, fallbackKey }: FailureNoticeProps) {
  const { t } = useLocalization();
  if (error === null || error instanceof JobCancelledError) return null;
  return <Notice tone="danger" title={title} message={describeError(t, error, fallbackKey)} />;
}

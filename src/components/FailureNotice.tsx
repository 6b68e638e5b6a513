import { useEffect } from 'react';

import { describeError } from '../domain/errors/domainError';
import { JobCancelledError } from '../domain/jobs/jobControl';
import type { MessageKey } from '../i18n/localization';
import { useLocalization } from '../i18n/useLocalization';
import { Notice } from '../ui/Notice';
import { useHideToast } from '../ui/Toast';

interface FailureNoticeProps {
  error: Error | null;
  title?: string;
  fallbackKey: MessageKey;
}

/** Renders nothing without an error, or when the user cancelled the job. */
export function FailureNotice({ error, title, fallbackKey }: FailureNoticeProps) {
  const { t } = useLocalization();
  const hideToast = useHideToast();
  const hasFailed = error !== null && !(error instanceof JobCancelledError);
  // The toast of an earlier success lies where a bottom bar shows this notice.
  useEffect(() => {
    if (hasFailed) hideToast();
  }, [hasFailed, hideToast]);
  if (!hasFailed) return null;
  return <Notice tone="danger" title={title} message={describeError(t, error, fallbackKey)} />;
}

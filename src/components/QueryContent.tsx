import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useLocalization } from '../i18n/useLocalization';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { useAnnouncement } from '../ui/useAnnouncement';

function LoadErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocalization();
  const title = t('common.errors.loadFailedTitle');
  useAnnouncement(title);
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={title} description={t('common.errors.loadFailed')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Keeps the children mounted when a later read fails. Set it for a form, which would lose its text. */
  keepsStaleData?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with Retry, or its data. */
export function QueryContent<Data>({ query, keepsStaleData = false, children }: QueryContentProps<Data>) {
  if (query.data !== undefined && (keepsStaleData || !query.isError)) return children(query.data);
  return query.isError ? <LoadErrorState onRetry={() => query.refetch()} /> : <LoadingState />;
}

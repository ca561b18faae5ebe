import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingView } from './LoadingView';

interface QueryStateProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Chooses between content and the loading, empty, error and offline states. */
export function QueryState<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = query;

  // Cached content outranks a failed refresh, but a cached empty list does not.
  if (data !== undefined && !isEmpty?.(data)) return children(data);
  if (error) return <ErrorState error={error} onRetry={() => refetch()} />;
  if (data !== undefined) return empty;
  if (isPaused) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />;
  }
  return <LoadingView>{skeleton}</LoadingView>;
}

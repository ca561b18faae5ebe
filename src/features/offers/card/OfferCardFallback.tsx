import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { LoadingView } from '@/components/LoadingView';
import { Skeleton } from '@/components/Skeleton';

interface OfferCardFallbackProps {
  query: UseQueryResult;
}

/** The loading, error and offline states of a card, at the size of a message. */
export function OfferCardFallback({ query }: OfferCardFallbackProps): ReactElement {
  const { t } = useTranslation('offers');
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isPaused) return <Banner tone="neutral" icon={WifiOff} message={t('card.offline')} />;
  return (
    <LoadingView>
      <View className="gap-3">
        <Skeleton className="h-4 w-2/5 rounded-full" />
        <View className="flex-row gap-2">
          <Skeleton className="aspect-[4/3] flex-1 rounded-control" />
          <Skeleton className="aspect-[4/3] flex-1 rounded-control" />
        </View>
        <Skeleton className="h-11 rounded-thumbnail" />
      </View>
    </LoadingView>
  );
}

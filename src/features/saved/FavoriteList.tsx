import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { GOODS_ICONS } from '@/features/listings/categories';
import { ListingGrid } from '@/features/listings/ListingGrid';
import { ListingGridSkeleton } from '@/features/listings/ListingGridSkeleton';

import { useFavorites } from './favoriteQueries';

export function FavoriteList(): ReactElement {
  const { t } = useTranslation('saved');
  const router = useRouter();
  const query = useFavorites();

  return (
    <QueryState
      query={query}
      skeleton={<ListingGridSkeleton />}
      isEmpty={(listings) => listings.length === 0}
      empty={
        <EmptyState
          icon={Heart}
          orbitIcons={GOODS_ICONS}
          title={t('favorites.emptyTitle')}
          message={t('favorites.emptyMessage')}
          action={{ label: t('browse'), onPress: () => router.dismissTo('/') }}
        />
      }
    >
      {(listings) => <ListingGrid listings={listings} query={query} />}
    </QueryState>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingStatus } from '@/api/listings';
import { LargeTitleHeader } from '@/components/LargeTitleHeader';
import { PagedList } from '@/components/PagedList';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwapMatchesBanner } from '@/features/matches/SwapMatchesBanner';

import { invalidateOwnListings } from '../cacheUpdates';
import { useMyListings } from '../queries';
import { EmptyOwnListings } from './EmptyOwnListings';
import { OwnListingRow } from './OwnListingRow';
import { OwnListingsSkeleton } from './OwnListingsSkeleton';
import { OwnerActionSheets } from '../owner-actions/OwnerActionSheets';
import { useOwnerActions } from '../owner-actions/useOwnerActions';

const STATUSES: ListingStatus[] = ['active', 'reserved', 'completed', 'archived'];

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation('listings');
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<ListingStatus>('active');
  const query = useMyListings(status);
  const actions = useOwnerActions();

  // The tab stays mounted while its chat counts and swap matches change.
  useFocusEffect(useCallback(() => invalidateOwnListings(queryClient), [queryClient]));

  return (
    <Screen header={<LargeTitleHeader title={t('mine.title')} />}>
      <View className="px-4 pb-3">
        <SegmentedControl
          label={t('mine.statusLabel')}
          options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryState
        key={status}
        query={query}
        skeleton={<OwnListingsSkeleton />}
        isEmpty={(listings) => listings.length === 0}
        empty={<EmptyOwnListings status={status} />}
      >
        {(listings) => (
          <PagedList
            query={query}
            data={listings}
            ListHeaderComponent={
              status === 'active' ? <SwapMatchesBanner className="mb-3" /> : null
            }
            keyExtractor={(listing) => listing.id}
            renderItem={({ item }) => (
              <OwnListingRow listing={item} onAction={actions.startAction} />
            )}
          />
        )}
      </QueryState>
      <OwnerActionSheets actions={actions} />
    </Screen>
  );
}

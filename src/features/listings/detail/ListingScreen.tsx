import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { ApiError } from '@/api/errors';
import type { ListingSummary } from '@/api/listings';
import { QueryState } from '@/components/QueryState';
import { FavoriteButton } from '@/features/saved/FavoriteButton';
import { useAccount } from '@/features/session/useAccount';

import { removeListedListing } from '../cacheUpdates';
import { useListing } from '../queries';
import { useOpenedListing } from '../useOpenListing';
import { BuyerFooter } from './BuyerFooter';
import { DetailLayout } from './DetailLayout';
import { ListingBody } from './ListingBody';
import { ListingBodySkeleton } from './ListingBodySkeleton';
import { ListingHeadline } from './ListingHeadline';
import { OwnerFooter } from './OwnerFooter';
import { SafetyMenu } from './SafetyMenu';
import { UnavailableListing } from './UnavailableListing';

export function ListingScreen(): ReactElement {
  const { id: listingId } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useListing(listingId);
  const openedListing = useOpenedListing(listingId);
  const listing = query.data;
  const summary: ListingSummary | undefined = listing ?? openedListing;
  const isOwner = summary?.ownerId === useAccount().id;
  const isUnavailable = query.error instanceof ApiError && query.error.status === 404;

  useEffect(() => {
    if (isUnavailable) removeListedListing(queryClient, listingId);
  }, [isUnavailable, listingId, queryClient]);

  if (isUnavailable) return <UnavailableListing />;

  const renderFooter = (): ReactElement | null => {
    if (!summary || summary.status === 'archived') return null;
    return isOwner ? <OwnerFooter listing={summary} /> : <BuyerFooter listing={summary} />;
  };

  return (
    <DetailLayout
      photos={listing?.photos ?? (summary?.photo ? [summary.photo] : [])}
      toolbar={
        !isOwner && (
          <>
            {listing?.status === 'active' && <FavoriteButton listingId={listingId} />}
            {listing && <SafetyMenu listing={listing} />}
          </>
        )
      }
      footer={renderFooter()}
    >
      {summary && <ListingHeadline listing={summary} isOwner={isOwner} />}
      <QueryState query={query} skeleton={<ListingBodySkeleton hasHeadline={!summary} />}>
        {(data) => <ListingBody listing={data} isOwner={isOwner} />}
      </QueryState>
    </DetailLayout>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { ApiError } from '@/api/errors';
import type { ListingSummary } from '@/api/listings';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { FavoriteButton } from '@/features/saved/FavoriteButton';
import { useAccount } from '@/features/session/useAccount';
import { goBack } from '@/lib/navigation';

import { removeUnavailableListing } from '../cacheUpdates';
import { isEditable } from '../owner-actions/nextStatuses';
import { OwnerActionSheets } from '../owner-actions/OwnerActionSheets';
import { useOwnerActions } from '../owner-actions/useOwnerActions';
import { useListing } from '../queries';
import { useOpenedListing } from '../useOpenListing';
import { BuyerFooter } from './BuyerFooter';
import { DetailLayout } from './DetailLayout';
import { ListingBody } from './ListingBody';
import { ListingBodySkeleton } from './ListingBodySkeleton';
import { ListingHeadline } from './ListingHeadline';
import { OwnerFooter } from './OwnerFooter';
import { OwnerToolbar } from './OwnerToolbar';
import { SafetyMenu } from './SafetyMenu';
import { UnavailableListing } from './UnavailableListing';

export function ListingScreen(): ReactElement {
  const { id: listingId } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useListing(listingId);
  const openedListing = useOpenedListing(listingId);
  const actions = useOwnerActions();
  const listing = query.data;
  const summary: ListingSummary | undefined = listing ?? openedListing;
  const isOwner = summary?.ownerId === useAccount().id;
  const isUnavailable = query.error instanceof ApiError && query.error.status === 404;

  useEffect(() => {
    if (isUnavailable) removeUnavailableListing(queryClient, listingId);
  }, [isUnavailable, listingId, queryClient]);

  const body = (
    <QueryState query={query} skeleton={<ListingBodySkeleton hasHeadline={!summary} />}>
      {(data) => <ListingBody listing={data} isOwner={isOwner} />}
    </QueryState>
  );

  if (isUnavailable) return <UnavailableListing />;
  // With no photo to show, the error and offline states get the whole screen.
  if (!summary && (query.isError || query.isPaused)) {
    return <Screen header={<ScreenHeader />}>{body}</Screen>;
  }

  const renderToolbar = (): ReactNode => {
    if (summary && isOwner)
      return <OwnerToolbar listing={summary} onAction={actions.startAction} />;
    return (
      <>
        {summary?.status === 'active' && <FavoriteButton listingId={listingId} />}
        {listing && <SafetyMenu listing={listing} />}
      </>
    );
  };

  const renderFooter = (): ReactNode => {
    if (!summary) return null;
    if (!isOwner) return summary.status !== 'archived' && <BuyerFooter listing={summary} />;
    return (
      isEditable(summary.status) && <OwnerFooter listing={summary} onAction={actions.startAction} />
    );
  };

  return (
    <>
      <DetailLayout
        title={summary?.title}
        photos={listing?.photos ?? (summary?.photo ? [summary.photo] : [])}
        toolbar={renderToolbar()}
        footer={renderFooter()}
      >
        {summary && <ListingHeadline listing={summary} isOwner={isOwner} />}
        {body}
      </DetailLayout>
      <OwnerActionSheets actions={actions} onDeleted={goBack} />
    </>
  );
}

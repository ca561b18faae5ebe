import { QueryClient } from '@tanstack/react-query';

import type { Offer } from '@/api/offers';
import { listingKeys } from '@/features/listings/queryKeys';
import { createDeferred } from '@/testing/createDeferred';
import { createOffer } from '@/testing/offerFactories';

import { applyOfferUpdate } from './cacheUpdates';
import { offerKeys } from './queryKeys';

const LATER = '2026-04-10T09:05:00Z';
const acceptedOffer = createOffer({ status: 'accepted', updatedAt: LATER });
const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

afterEach(() => queryClient.clear());

test('a late update does not replace a newer one', () => {
  applyOfferUpdate(queryClient, acceptedOffer);

  applyOfferUpdate(queryClient, createOffer());

  expect(queryClient.getQueryData(offerKeys.detail('offer-1'))).toEqual(acceptedOffer);
});

test('a response that was in flight does not replace an update', async () => {
  const response = createDeferred<Offer>();
  const queryKey = offerKeys.detail('offer-1');
  const request = queryClient.prefetchQuery({ queryKey, queryFn: () => response.promise });

  applyOfferUpdate(queryClient, acceptedOffer);
  response.resolve(createOffer());
  await request;

  expect(queryClient.getQueryData(queryKey)).toEqual(acceptedOffer);
});

test('an update of a countered offer leaves its counter-offer as the latest', () => {
  const counter = createOffer({ id: 'offer-2', createdAt: LATER, updatedAt: LATER });
  applyOfferUpdate(queryClient, counter);

  applyOfferUpdate(queryClient, createOffer({ status: 'countered', updatedAt: LATER }));

  expect(queryClient.getQueryData(offerKeys.latest('conversation-1'))).toEqual(counter);
});

test('an accepted offer makes Mine stale', () => {
  queryClient.setQueryData(listingKeys.own('active'), {});

  applyOfferUpdate(queryClient, acceptedOffer);

  expect(queryClient.getQueryState(listingKeys.own('active'))?.isInvalidated).toBe(true);
});

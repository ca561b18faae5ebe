import { HttpStatusCode } from 'axios';

import { apiClient } from './client';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

/** What a list shows of a listing. */
export type ListingSummary = Schemas['ListingCard'];
export type Listing = Schemas['ListingDetail'];
export type OwnListing = Schemas['OwnListing'];
export type ListingContact = Schemas['ListingContact'];
export type ListingChanges = Schemas['ListingChanges'];
export type NewListing = Schemas['NewListing'];

export type Category = Listing['category'];
export type Condition = Listing['condition'];
export type ListingType = Listing['type'];
export type ListingStatus = Listing['status'];

export type ListingSearch = NonNullable<paths['/listings']['get']['parameters']['query']>;

export async function getNearbyListings(
  search: ListingSearch,
  signal?: AbortSignal,
): Promise<Schemas['ListingPage']> {
  const { data } = await apiClient.get<Schemas['ListingPage']>('/listings', {
    params: search,
    signal,
  });
  return data;
}

export async function getOwnListings(
  status: ListingStatus,
  cursor?: string,
): Promise<Schemas['OwnListingPage']> {
  const { data } = await apiClient.get<Schemas['OwnListingPage']>('/listings/mine', {
    params: { status, cursor },
  });
  return data;
}

export async function getListing(listingId: string): Promise<Listing> {
  const { data } = await apiClient.get<Listing>(`/listings/${listingId}`);
  return data;
}

/** Returns the members who have chatted with the owner about the listing. */
export async function getListingContacts(listingId: string): Promise<ListingContact[]> {
  const { data } = await apiClient.get<Schemas['ListingContactPage']>(
    `/listings/${listingId}/contacts`,
  );
  return data.items;
}

/** `isNew` is false when an earlier request with the same `clientId` had stored the listing. */
export async function createListing(
  body: NewListing,
): Promise<{ listing: Listing; isNew: boolean }> {
  const { data, status } = await apiClient.post<Listing>('/listings', body);
  return { listing: data, isNew: status === HttpStatusCode.Created };
}

export async function updateListing(listingId: string, changes: ListingChanges): Promise<Listing> {
  const { data } = await apiClient.patch<Listing>(`/listings/${listingId}`, changes);
  return data;
}

/** The server archives a listing that has conversations or offers, and deletes any other. */
export async function deleteListing(listingId: string): Promise<void> {
  await apiClient.delete(`/listings/${listingId}`);
}

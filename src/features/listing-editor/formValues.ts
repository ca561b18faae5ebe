import { randomUUID } from 'expo-crypto';

import type { Category, Condition, Listing, ListingType } from '@/api/listings';
import { formatPriceInput } from '@/lib/money';
import type { Coordinates } from '@/services/coordinates';

/** A photo on this device, which has a `url` once it is uploaded, or one that is only online. */
export type EditorPhoto =
  { fileName: string; url: string | null } | { fileName: null; url: string };

/** What the member has entered. It is JSON, so that a draft can store it unchanged. */
export interface ListingFormValues {
  /** Identifies the publish request, so that a retry creates no second listing. */
  clientId: string;
  photos: EditorPhoto[];
  title: string;
  type: ListingType;
  /** The text as typed, in major units. */
  price: string;
  currency: string;
  /** While false, `currency` follows `location`. */
  isCurrencyChosen: boolean;
  category: Category | null;
  wants: string;
  condition: Condition | null;
  description: string;
  location: Coordinates;
}

export function createEmptyValues(location: Coordinates, currency: string): ListingFormValues {
  return {
    clientId: randomUUID(),
    photos: [],
    title: '',
    type: 'sale',
    price: '',
    currency,
    isCurrencyChosen: false,
    category: null,
    wants: '',
    condition: null,
    description: '',
    location,
  };
}

export function createValuesFromListing(listing: Listing): ListingFormValues {
  const { priceMinor, currency } = listing;
  return {
    clientId: randomUUID(),
    photos: listing.photoUrls.map((url) => ({ fileName: null, url })),
    title: listing.title,
    type: listing.type,
    price: priceMinor === null ? '' : formatPriceInput(priceMinor, currency),
    currency,
    isCurrencyChosen: true,
    category: listing.category,
    wants: listing.wants ?? '',
    condition: listing.condition,
    description: listing.description,
    location: { lat: listing.lat, lng: listing.lng },
  };
}

/** Whether `values` holds a photo or typed text. */
export function hasContent({
  photos,
  title,
  price,
  wants,
  description,
}: ListingFormValues): boolean {
  return photos.length > 0 || [title, price, wants, description].some((text) => text.trim() !== '');
}

export function getPhotoKey(photo: EditorPhoto): string {
  return photo.fileName ?? photo.url;
}

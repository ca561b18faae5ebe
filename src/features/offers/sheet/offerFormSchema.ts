import { z } from 'zod';

import type { Listing } from '@/api/listings';
import type { Offer, OfferTerms } from '@/api/offers';
import { i18n } from '@/lib/i18n';
import { formatPriceInput, parsePrice } from '@/lib/money';

import type { Role } from '../offerSides';
import { getInitialItems, type OfferContext } from './offerContext';

export const MAX_OFFERED_LISTINGS = 3;

export interface OfferFormValues {
  kind: Offer['kind'];
  price: string;
  listingIds: string[];
  cashPayer: Role | 'none';
  cash: string;
}

export type OfferFormOutput = Omit<OfferTerms, 'clientId'>;

export function getDefaultValues(listing: Listing, context: OfferContext): OfferFormValues {
  const offer = context.counteredOffer;
  const listingIds = getInitialItems(context).map((item) => item.id);
  const isSwap = listing.type === 'exchange' || (listing.type === 'both' && listingIds.length > 0);
  const amount = offer ? formatPriceInput(offer.amountMinor, offer.currency) : '';
  const hasCash = offer?.kind === 'swap' && offer.amountMinor > 0;
  return {
    kind: isSwap ? 'swap' : 'price',
    price: offer?.kind === 'price' ? amount : '',
    listingIds,
    cashPayer: hasCash ? offer.payer : 'none',
    cash: hasCash ? amount : '',
  };
}

/** Validates only the fields of the chosen kind, and converts them to the terms of an offer. */
export function createOfferFormSchema(
  currency: string,
): z.ZodType<OfferFormOutput, OfferFormValues> {
  return z.custom<OfferFormValues>().transform((values, context): OfferFormOutput => {
    const addError = (field: keyof OfferFormValues, message: string): void => {
      context.addIssue({ code: 'custom', path: [field], message });
    };
    const parseAmount = (field: 'price' | 'cash'): number => {
      const { priceMinor, errorCode } = parsePrice(values[field], currency);
      if (errorCode) addError(field, i18n.t(`common:priceErrors.${errorCode}`));
      return priceMinor ?? z.NEVER;
    };

    const { kind, listingIds, cashPayer } = values;
    if (kind === 'price') return { kind, amountMinor: parseAmount('price'), currency };
    if (listingIds.length === 0) addError('listingIds', i18n.t('offers:sheet.itemsRequired'));
    if (cashPayer === 'none') return { kind, listingIds, amountMinor: 0, currency };
    return { kind, listingIds, amountMinor: parseAmount('cash'), payer: cashPayer, currency };
  });
}

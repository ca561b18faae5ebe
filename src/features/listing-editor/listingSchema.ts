import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ListingType, NewListing } from '@/api/listings';
import { parsePrice } from '@/lib/money';
import { countCodePoints } from '@/lib/text';

import type { ListingFormValues } from './formValues';

export const MAX_PHOTO_COUNT = 6;
const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 80;
const MAX_WANTS_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 1000;

/** The request body, without the photo URLs, which are known only once the uploads finish. */
export type ListingFields = Omit<NewListing, 'photoUrls'>;

type Translate = TFunction<['editor', 'common']>;

export function needsPrice(type: ListingType): boolean {
  return type !== 'exchange';
}

export function needsWants(type: ListingType): boolean {
  return type !== 'sale';
}

/** Validates the form and converts it to a request. A field that `type` hides is sent as null. */
export function createListingSchema(t: Translate): z.ZodType<ListingFields, ListingFormValues> {
  return z.custom<ListingFormValues>().transform((values, context) => {
    function reportError(field: keyof ListingFormValues, message: string): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    function limitLength(field: keyof ListingFormValues, text: string, maxLength: number): string {
      const length = countCodePoints(text);
      if (length <= maxLength) return text;
      return reportError(field, t('validation.tooLong', { length, maxLength }));
    }

    function parseTitle(): string {
      const title = values.title.trim().replace(/\s+/g, ' ');
      if (countCodePoints(title) < MIN_TITLE_LENGTH) {
        return reportError('title', t('validation.title'));
      }
      return limitLength('title', title, MAX_TITLE_LENGTH);
    }

    function parsePriceMinor(): number {
      const { priceMinor, errorCode } = parsePrice(values.price, values.currency);
      return errorCode ? reportError('price', t(`common:priceErrors.${errorCode}`)) : priceMinor;
    }

    function parseWants(): string {
      const wants = limitLength('wants', values.wants.trim(), MAX_WANTS_LENGTH);
      return wants || reportError('wants', t('validation.wants'));
    }

    if (values.photos.length === 0) reportError('photos', t('validation.photos'));
    if (values.photos.length > MAX_PHOTO_COUNT) {
      reportError('photos', t('validation.tooManyPhotos'));
    }
    return {
      clientId: values.clientId,
      title: parseTitle(),
      type: values.type,
      priceMinor: needsPrice(values.type) ? parsePriceMinor() : null,
      currency: values.currency,
      category: values.category ?? reportError('category', t('validation.category')),
      wants: needsWants(values.type) ? parseWants() : null,
      condition: values.condition ?? reportError('condition', t('validation.condition')),
      description: limitLength('description', values.description.trim(), MAX_DESCRIPTION_LENGTH),
      ...values.location,
    };
  });
}

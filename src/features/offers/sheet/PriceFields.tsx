import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/listings';
import { ChipGroup } from '@/components/ChipGroup';
import { FormMoneyField } from '@/components/FormMoneyField';
import { formatPrice, formatPriceInput } from '@/lib/money';

import type { OfferFormOutput, OfferFormValues } from './offerFormSchema';
import { suggestPrices } from './suggestPrices';

interface PriceFieldsProps {
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
  listing: Listing;
}

export function PriceFields({ control, listing }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation('offers');
  const { field } = useController({ control, name: 'price' });
  const { priceMinor, currency } = listing;
  const suggestions = priceMinor === null ? [] : suggestPrices(priceMinor, currency);

  return (
    <>
      <FormMoneyField control={control} name="price" label={t('sheet.price')} currency={currency} />
      <ChipGroup
        label={t('sheet.suggestions')}
        options={suggestions.map((suggestion) => ({
          value: formatPriceInput(suggestion, currency),
          label: formatPrice(suggestion, currency),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/FormMoneyField';
import { OptionSheet } from '@/components/OptionSheet';
import { useLocalCurrencies } from '@/features/location/placeQueries';
import { joinDetails } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';

import type { ListingForm } from './useListingForm';

interface PriceFieldProps {
  form: ListingForm;
  className?: string;
}

export function PriceField({ form, className }: PriceFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control, setValue, trigger, getFieldState } = form;
  const [currency, isCurrencyChosen, location] = useWatch({
    control,
    name: ['currency', 'isCurrencyChosen', 'location'],
  });
  const { data: currencies } = useLocalCurrencies(location);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const localCurrency = currencies?.[0]?.code;
  useEffect(() => {
    if (localCurrency && !isCurrencyChosen) setValue('currency', localCurrency);
  }, [localCurrency, isCurrencyChosen, setValue]);

  function chooseCurrency(code: string): void {
    setValue('isCurrencyChosen', true);
    setValue('currency', code, { shouldDirty: true });
    // The number of decimal places that a price may have depends on the currency.
    if (getFieldState('price').invalid) void trigger('price');
  }

  const options = (currencies ?? []).map(({ code, name, nameAr }) => ({
    value: code,
    label: joinDetails([getLanguage() === 'ar' ? nameAr : name, code]),
  }));

  return (
    <>
      <FormMoneyField
        control={control}
        name="price"
        label={t('price')}
        placeholder={t('pricePlaceholder')}
        currency={currency}
        onCurrencyPress={currencies && (() => setIsSheetOpen(true))}
        className={className}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('currency')}
        options={options}
        value={currency}
        onChange={chooseCurrency}
      />
    </>
  );
}

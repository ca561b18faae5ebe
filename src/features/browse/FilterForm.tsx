import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { MoneyField } from '@/components/MoneyField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useCategoryOptions } from '@/features/listings/categories';
import { useAccount } from '@/features/session/useAccount';
import { playHaptic } from '@/lib/haptics';
import { formatPriceInput, parsePrice } from '@/lib/money';

import type { BrowseFilters } from './filters';

const TYPE_VALUES = ['any', 'sale', 'exchange', 'both'] as const;

interface FilterFormProps {
  filters: BrowseFilters;
  onApply: (changes: Omit<BrowseFilters, 'q'>) => void;
}

export function FilterForm({ filters, onApply }: FilterFormProps): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const account = useAccount();
  const categoryOptions = useCategoryOptions();
  const currency = filters.currency ?? account.currency;
  const [type, setType] = useState(filters.type);
  const [category, setCategory] = useState(filters.category);
  const [priceText, setPriceText] = useState(
    filters.maxPrice === null ? '' : formatPriceInput(filters.maxPrice, currency),
  );
  const [priceError, setPriceError] = useState<string>();

  const changePriceText = (text: string): void => {
    setPriceText(text);
    setPriceError(undefined);
  };

  const resetFields = (): void => {
    setType(null);
    setCategory(null);
    changePriceText('');
  };

  const applyFilters = (): void => {
    const { priceMinor, errorCode } = parsePrice(priceText, currency);
    if (errorCode === undefined) {
      onApply({ type, category, maxPrice: priceMinor, currency });
    } else if (errorCode === 'required') {
      onApply({ type, category, maxPrice: null, currency: null });
    } else {
      playHaptic('error');
      setPriceError(t(`common:priceErrors.${errorCode}`));
    }
  };

  return (
    <>
      <View className="-my-2 -me-2.5 flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {t('filters.title')}
        </Text>
        <Button label={t('filters.reset')} variant="plain" size="small" onPress={resetFields} />
      </View>
      <Field label={t('filters.type')}>
        <SegmentedControl
          label={t('filters.type')}
          options={TYPE_VALUES.map((value) => ({ value, label: t(`filters.types.${value}`) }))}
          value={type ?? 'any'}
          onChange={(value) => setType(value === 'any' ? null : value)}
        />
      </Field>
      <Field label={t('filters.category')}>
        <ChipGroup
          label={t('filters.category')}
          options={categoryOptions}
          value={category}
          onChange={(value) => setCategory(value === category ? null : value)}
        />
      </Field>
      <MoneyField
        label={t('filters.maxPrice')}
        placeholder={t('filters.noMaxPrice')}
        currency={currency}
        value={priceText}
        error={priceError}
        onChangeText={changePriceText}
        onSubmitEditing={applyFilters}
      />
      <Button label={t('filters.apply')} onPress={applyFilters} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Condition, ListingType } from '@/api/listings';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { useCategoryOptions } from '@/features/listings/categories';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { needsPrice, needsWants } from './listingSchema';
import { PriceField } from './PriceField';
import type { ListingForm } from './useListingForm';

const TYPES: ListingType[] = ['sale', 'exchange', 'both'];
const CONDITIONS: Condition[] = ['new', 'like-new', 'good', 'fair'];
/** Two fields share a row where each gets at least this width. */
const HALF_ROW_CLASSES = 'grow basis-[160px]';

export function DetailFields({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation(['editor', 'listings']);
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const category = useController({ control, name: 'category' });
  const condition = useController({ control, name: 'condition' });
  const categoryOptions = useCategoryOptions();
  const cellClasses = useHasLargeText() ? 'w-full' : HALF_ROW_CLASSES;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('title.label')}
        placeholder={t('title.placeholder')}
      />
      <Field label={t('type.label')}>
        <SegmentedControl
          label={t('type.label')}
          options={TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Field>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-3.5">
        {needsPrice(type.field.value) && <PriceField form={form} className={cellClasses} />}
        <SelectField
          label={t('category.label')}
          placeholder={t('category.placeholder')}
          options={categoryOptions}
          value={category.field.value}
          onChange={category.field.onChange}
          error={category.fieldState.error?.message}
          className={cellClasses}
        />
      </View>
      {needsWants(type.field.value) && (
        <FormTextField
          control={control}
          name="wants"
          label={t('wants.label')}
          hint={t('wantsHint')}
          placeholder={t('wants.placeholder')}
        />
      )}
      <Field label={t('condition')} error={condition.fieldState.error?.message}>
        <ChipGroup
          label={t('condition')}
          options={CONDITIONS.map((value) => ({ value, label: t(`listings:conditions.${value}`) }))}
          value={condition.field.value}
          onChange={condition.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        label={t('description.label')}
        placeholder={t('description.placeholder')}
        multiline
      />
    </>
  );
}

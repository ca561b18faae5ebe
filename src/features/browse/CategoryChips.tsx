import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { useCategoryOptions } from '@/features/listings/categories';

import { updateFilters, useBrowseStore } from './browseStore';

export function CategoryChips(): ReactElement {
  const { t } = useTranslation('browse');
  const category = useBrowseStore((state) => state.filters.category);
  const options = useCategoryOptions();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filters.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-2.5"
    >
      <Chip
        label={t('allCategories')}
        isSelected={category === null}
        onPress={() => updateFilters({ category: null })}
      />
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === category}
          onPress={() => updateFilters({ category: value })}
        />
      ))}
    </ScrollView>
  );
}

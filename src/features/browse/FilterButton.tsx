import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';

import { updateFilters, useBrowseStore } from './browseStore';
import { FilterForm } from './FilterForm';
import { countSheetFilters } from './filters';

export function FilterButton(): ReactElement {
  const { t } = useTranslation('browse');
  const filters = useBrowseStore((state) => state.filters);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('filters.title')}
        size="field"
        badgeCount={countSheetFilters(filters)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} label={t('filters.title')}>
        <FilterForm
          filters={filters}
          onApply={(changes) => {
            setIsOpen(false);
            updateFilters(changes);
          }}
        />
      </Sheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

import { BrowseHeader } from './BrowseHeader';
import { BrowseResults } from './BrowseResults';
import { CategoryChips } from './CategoryChips';
import { SearchArea } from './SearchArea';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BrowseHeader />} offlineMessage={t('offline.barWithCache')}>
      <SearchArea>
        <CategoryChips />
        <BrowseResults />
      </SearchArea>
    </Screen>
  );
}

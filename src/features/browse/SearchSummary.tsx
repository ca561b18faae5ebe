import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { SaveSearchButton } from '@/features/saved/SaveSearchButton';
import { joinDetails } from '@/lib/format';

import { describeFilters } from './describeFilters';
import { hasFilters, type BrowseFilters } from './filters';

interface SearchSummaryProps {
  filters: BrowseFilters;
}

/** Names the active filters above their results. Renders nothing without a filter. */
export function SearchSummary({ filters }: SearchSummaryProps): ReactElement | null {
  const { t } = useTranslation('browse');
  if (!hasFilters(filters)) return null;
  return (
    <View className="-me-2 flex-row items-center gap-2 ps-1">
      <Text variant="secondary" color="foreground-muted" numberOfLines={2} className="flex-1">
        {joinDetails(describeFilters(filters)) || t('newestFirst')}
      </Text>
      <SaveSearchButton search={filters} />
    </View>
  );
}

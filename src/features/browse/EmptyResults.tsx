import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { GOODS_ICONS } from '@/features/listings/categories';
import { SaveSearchButton } from '@/features/saved/SaveSearchButton';
import { useAccount } from '@/features/session/useAccount';
import { formatDistance } from '@/lib/format';

import { clearSearch } from './browseStore';
import { hasFilters, type BrowseFilters } from './filters';
import { useWidenRadius } from './useWidenRadius';

interface EmptyResultsProps extends Pick<ScrollViewProps, 'refreshControl'> {
  filters: BrowseFilters;
}

export function EmptyResults({ filters, refreshControl }: EmptyResultsProps): ReactElement {
  const { t } = useTranslation(['browse', 'listings']);
  const router = useRouter();
  const widenRadius = useWidenRadius();
  const distance = formatDistance(useAccount().radiusKm);

  if (hasFilters(filters)) {
    return (
      <EmptyState
        icon={Search}
        title={t('noResults.title')}
        message={
          filters.q
            ? t('noResults.searchMessage', { distance, text: filters.q })
            : t('noResults.filterMessage', { distance })
        }
        action={{ label: t('noResults.clear'), onPress: clearSearch }}
        secondaryAction={widenRadius}
        refreshControl={refreshControl}
      >
        <SaveSearchButton search={filters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MapPin}
      orbitIcons={GOODS_ICONS}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('listings:postItem'), onPress: () => router.navigate('/listings/new') }}
      secondaryAction={widenRadius}
      refreshControl={refreshControl}
    />
  );
}

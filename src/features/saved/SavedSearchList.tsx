import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryState } from '@/components/QueryState';
import { Text } from '@/components/Text';
import { GOODS_ICONS } from '@/features/listings/categories';

import { SavedSearchRow } from './SavedSearchRow';
import { useSavedSearches } from './searchQueries';

export function SavedSearchList(): ReactElement {
  const { t } = useTranslation('saved');
  const router = useRouter();
  const query = useSavedSearches();

  return (
    <QueryState
      query={query}
      skeleton={<ListSkeleton rowCount={3} />}
      isEmpty={(searches) => searches.length === 0}
      empty={
        <EmptyState
          icon={BellPlus}
          orbitIcons={GOODS_ICONS}
          title={t('searches.emptyTitle')}
          message={t('searches.emptyMessage')}
          action={{ label: t('browse'), onPress: () => router.dismissTo('/') }}
        />
      }
    >
      {(searches) => (
        <ScrollView
          contentContainerClassName="gap-3 px-4 pb-16"
          refreshControl={<PullToRefresh refetch={query.refetch} />}
        >
          <ListGroup>
            {searches.map((search) => (
              <SavedSearchRow key={search.id} search={search} />
            ))}
          </ListGroup>
          <Text variant="secondary" color="foreground-muted" className="px-1">
            {t('searches.hint')}
          </Text>
        </ScrollView>
      )}
    </QueryState>
  );
}

import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedSearch } from '@/api/savedSearches';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { showSearch } from '@/features/browse/browseStore';
import { describeFilters } from '@/features/browse/describeFilters';
import { joinDetails } from '@/lib/format';

import { useDeleteSavedSearch } from './searchQueries';

interface SavedSearchRowProps {
  search: SavedSearch;
}

export function SavedSearchRow({ search }: SavedSearchRowProps): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const router = useRouter();
  const deletion = useDeleteSavedSearch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, q, category, type, maxPrice, currency } = search;
  const [title = '', ...details] = [q, ...describeFilters(search)].filter(Boolean);

  const openSearch = (): void => {
    showSearch({ q, category, type, maxPrice, currency });
    router.dismissTo('/');
  };

  return (
    <View className="flex-row items-center pe-1.5">
      <View className="flex-1">
        <ListRow
          icon={Search}
          title={title}
          subtitle={joinDetails(details)}
          trailing={null}
          onPress={openSearch}
        />
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        color="foreground-muted"
        label={t('searches.delete', { title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('searches.deleteTitle')}
        message={t('searches.deleteMessage', { title })}
        confirmLabel={t('common:delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(id, { onError: () => setIsConfirming(false) })}
      />
    </View>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import { clearRecentSearches } from './recentSearchStore';

interface RecentSearchesProps {
  searches: string[];
  onSelect: (search: string) => void;
}

export function RecentSearches({ searches, onSelect }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('browse');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      className="absolute inset-0 bg-background"
      contentContainerClassName="px-4 pb-10 pt-1.5"
    >
      <View className="flex-row items-center justify-between ps-1">
        <Text role="heading" variant="secondary" weight="bold" color="foreground-muted">
          {t('recentSearches')}
        </Text>
        <Button
          label={t('clearRecent')}
          variant="plain"
          size="small"
          onPress={clearRecentSearches}
        />
      </View>
      <ListGroup>
        {searches.map((search) => (
          <ListRow
            key={search}
            title={search}
            leading={<Icon icon={Clock} size={18} color="foreground-muted" />}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

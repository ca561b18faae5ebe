import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Place } from '@/api/places';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { Coordinates } from '@/services/coordinates';

import { getCountryName, getPlaceName } from './placeNames';
import { usePlaceSearch } from './placeQueries';

const SEARCH_DELAY_MS = 200;

interface PlaceResultsProps {
  text: string;
  /** Nearer places rank higher. */
  origin: Coordinates | undefined;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ text, origin, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation('location');
  const query = usePlaceSearch(useDebouncedValue(text, SEARCH_DELAY_MS), origin);

  if (query.isError) {
    return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (query.isPaused || query.data?.length === 0) {
    return (
      <Text color="foreground-muted" className="p-4" aria-live="polite">
        {t(query.isPaused ? 'search.offline' : 'search.empty')}
      </Text>
    );
  }
  if (!query.data) {
    return (
      <View className="items-center p-4">
        <Spinner />
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pt-1.5">
      {query.data.map((place) => (
        <ListRow
          key={`${place.name},${place.lat},${place.lng}`}
          icon={MapPin}
          title={getPlaceName(place)}
          subtitle={getCountryName(place)}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
      <Text variant="caption" color="foreground-muted" className="px-4 pb-3 pt-1">
        {t('search.credit')}
      </Text>
    </ScrollView>
  );
}

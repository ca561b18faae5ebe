import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { getHomeLabelAt } from '@/features/location/homePoint';
import { LocationPicker } from '@/features/location/LocationPicker';
import { MapPreview } from '@/features/location/MapPreview';
import { getPlaceName } from '@/features/location/placeNames';
import { useNearestPlace } from '@/features/location/placeQueries';
import { useAccount } from '@/features/session/useAccount';
import type { Coordinates } from '@/services/coordinates';

import type { ListingForm } from './useListingForm';

export function LocationField({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation(['editor', 'location']);
  const account = useAccount();
  const { field } = useController({ control: form.control, name: 'location' });
  const { data: place } = useNearestPlace(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const placeLabel = place
    ? t('location:nearPlace', { place: getPlaceName(place) })
    : t('location:pinnedSpot');

  function confirmPin(pin: Coordinates): void {
    field.onChange(pin);
    setIsPickerOpen(false);
  }

  return (
    <Field label={t('location.label')} hint={t('location.privacy')}>
      <Card>
        <MapPreview
          center={field.value}
          variant="area"
          className="mx-1.5 mt-1.5 h-32"
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon={MapPin}
          title={getHomeLabelAt(account, field.value) ?? placeLabel}
          value={t('location.change')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <LocationPicker
          initialPin={field.value}
          note={t('location.privacy')}
          confirmLabel={t('location.confirm')}
          onConfirm={confirmPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

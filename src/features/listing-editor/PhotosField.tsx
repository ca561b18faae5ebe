import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Field } from '@/components/Field';
import { Spinner } from '@/components/Spinner';
import { PhotoSourceSheet } from '@/features/media/PhotoSourceSheet';
import { joinDetails } from '@/lib/format';

import { AddPhotoTile } from './AddPhotoTile';
import { getPhotoKey } from './formValues';
import { MAX_PHOTO_COUNT } from './listingSchema';
import { PhotoActionSheet } from './PhotoActionSheet';
import { PhotoTile } from './PhotoTile';
import type { ListingForm } from './useListingForm';
import type { PhotoUploads } from './usePhotoUploads';

interface PhotosFieldProps {
  form: ListingForm;
  uploads: PhotoUploads;
  /** The number of picked photos that are still being compressed. */
  pendingCount: number;
  onPendingCountChange: (pendingCount: number) => void;
}

export function PhotosField({
  form,
  uploads,
  pendingCount,
  onPendingCountChange,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const [openSheet, setOpenSheet] = useState<'source' | 'actions' | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const photos = field.value;
  const selectedPhoto = photos[selectedIndex];
  const isEmpty = photos.length === 0;
  const uploadError = photos
    .map((photo) => uploads.states[getPhotoKey(photo)]?.error)
    .find(Boolean);
  const validationMessage = pendingCount === 0 ? fieldState.error?.message : undefined;

  function openActions(index: number): void {
    setSelectedIndex(index);
    setOpenSheet('actions');
  }

  return (
    <Field
      label={joinDetails([
        t('photos.label'),
        !isEmpty && t('photos.count', { used: photos.length, total: MAX_PHOTO_COUNT }),
      ])}
      error={uploadError ? getErrorMessage(uploadError) : validationMessage}
    >
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={getPhotoKey(photo)} className="w-1/4 p-1">
            <PhotoTile
              photo={photo}
              index={index}
              upload={uploads.states[getPhotoKey(photo)]}
              onOpenActions={() => openActions(index)}
              onRetry={() => uploads.retryPhoto(photo)}
              onRemove={() => uploads.removePhoto(photo)}
            />
          </View>
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View key={index} className="w-1/4 p-1">
            <View className="aspect-square items-center justify-center rounded-control bg-surface-muted">
              <Spinner />
            </View>
          </View>
        ))}
        {pendingCount === 0 && photos.length < MAX_PHOTO_COUNT && (
          <View className={isEmpty ? 'w-full p-1' : 'w-1/4 p-1'}>
            <AddPhotoTile
              isFirst={isEmpty}
              hasError={fieldState.invalid}
              onPress={() => setOpenSheet('source')}
            />
          </View>
        )}
      </View>
      <PhotoSourceSheet
        isOpen={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        maxCount={MAX_PHOTO_COUNT - photos.length}
        onPick={({ fileName }) => uploads.addPhoto(fileName)}
        onPendingCountChange={onPendingCountChange}
      />
      <PhotoActionSheet
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        index={selectedIndex}
        photoCount={photos.length}
        onMove={(toIndex) => selectedPhoto && uploads.movePhoto(selectedPhoto, toIndex)}
        onRemove={() => selectedPhoto && uploads.removePhoto(selectedPhoto)}
      />
    </Field>
  );
}

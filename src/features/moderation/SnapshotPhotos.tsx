import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Photo } from '@/components/Photo';
import { PhotoViewer } from '@/components/PhotoViewer';
import { usePrivatePhotoHeaders } from '@/features/chat/usePrivatePhotoHeaders';

export function SnapshotPhotos({ photos }: { photos: Schemas['Photo'][] }): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const headers = usePrivatePhotoHeaders();

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.url}
          role="button"
          aria-label={t('photo.label', { position: index + 1, total: photos.length })}
          onPress={() => setViewedIndex(index)}
          className="w-[49%] active:opacity-70"
        >
          <Photo
            url={photo.thumbnailUrl}
            placeholder={photo.placeholder}
            headers={headers}
            className="aspect-square rounded-control"
          />
        </Pressable>
      ))}
      <PhotoViewer
        photos={photos}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
        headers={headers}
      />
    </View>
  );
}

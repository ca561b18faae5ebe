import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';

import type { Listing } from '@/api/listings';
import { resolveMediaUrl } from '@/api/mediaUrl';
import { Badge } from '@/components/Badge';
import { Photo } from '@/components/Photo';
import { PhotoViewer } from '@/components/PhotoViewer';

interface PhotoCarouselProps {
  photos: Listing['photos'];
  height: number;
}

export function PhotoCarousel({ photos, height }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = photos.length;

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        className="grow-0 bg-surface-muted"
        style={{ height }}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.url}
            role="button"
            aria-label={t('photo.label', { position: index + 1, total })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo
              url={photo.url}
              // A card has already cached the cover's thumbnail, so it shows at once, also offline.
              placeholder={index === 0 ? resolveMediaUrl(photo.thumbnailUrl) : photo.placeholder}
              style={{ width, height }}
            />
            {total > 1 && (
              <Badge
                label={t('photo.counter', { position: index + 1, total })}
                tone="scrim"
                className="absolute bottom-10 end-4"
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}

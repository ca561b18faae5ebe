import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';

import type { EditorPhoto } from './formValues';
import type { UploadState } from './usePhotoUploads';

/** An upload that has not started still shows a sliver of its bar. */
const MIN_PROGRESS = 0.08;

interface PhotoTileProps {
  photo: EditorPhoto;
  index: number;
  upload: UploadState | undefined;
  onOpenActions: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  index,
  upload,
  onOpenActions,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('editor');
  const { photoStore } = useServices();
  const position = index + 1;
  const isFailed = photo.url === null && upload?.error !== undefined;
  const isUploading = photo.url === null && !isFailed;
  const isCover = index === 0;
  const label = joinDetails([
    t('photos.position', { position }),
    isCover && t('photos.cover'),
    isUploading && t('photos.uploading'),
  ]);
  const progress = Math.max(upload?.progress ?? 0, MIN_PROGRESS);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={isFailed ? t('photos.retryLabel', { position }) : label}
        onPress={isFailed ? onRetry : onOpenActions}
        className="active:opacity-70"
      >
        <Photo
          url={photo.fileName === null ? photo.url : photoStore.getUri(photo.fileName)}
          className="aspect-square rounded-control"
        >
          {isFailed && (
            <View className="flex-1 items-center justify-center gap-0.5 rounded-control border-2 border-danger bg-scrim/60 pt-1">
              <View className="rounded-full bg-danger p-1.5">
                <Icon icon={RotateCw} size={15} color="on-danger" />
              </View>
              <Text
                variant="caption"
                weight="bold"
                color="on-scrim"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t('photos.retry')}
              </Text>
            </View>
          )}
          {isUploading && (
            <View className="flex-1 justify-end bg-scrim/30 p-2.5">
              <View className="h-1.5 flex-row overflow-hidden rounded-full bg-on-scrim/40">
                <View
                  className="rounded-full bg-on-scrim"
                  style={{ width: `${progress * 100}%` }}
                />
              </View>
            </View>
          )}
          {isCover && photo.url !== null && (
            <Badge
              label={t('photos.cover')}
              tone="surface"
              className="absolute bottom-1.5 start-1.5 max-w-[88%]"
            />
          )}
        </Photo>
      </Pressable>
      {isFailed && (
        <Pressable
          role="button"
          aria-label={t('photos.removeLabel', { position })}
          onPress={onRemove}
          className="absolute -end-3.5 -top-3.5 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <View className="rounded-full border border-border bg-surface p-1">
            <Icon icon={X} size={14} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

interface AddPhotoTileProps {
  /** The first photo gets a full-width invitation; later ones get a square. */
  isFirst: boolean;
  hasError: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ isFirst, hasError, onPress }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation(['editor', 'media']);

  return (
    <Pressable
      role="button"
      aria-label={t('media:addPhotos')}
      onPress={onPress}
      className={clsx(
        'items-center justify-center gap-1 rounded-control border border-dashed active:opacity-60',
        isFirst ? 'bg-surface px-4 py-5' : 'aspect-square',
        hasError ? 'border-danger' : 'border-border-strong',
      )}
    >
      {isFirst ? (
        <>
          <IconTile icon={Camera} tone="primary" />
          <Text weight="bold">{t('media:addPhotos')}</Text>
          <Text variant="secondary" color="foreground-muted" align="center">
            {t('photos.invitation')}
          </Text>
        </>
      ) : (
        <>
          <Icon icon={Camera} size={22} color="foreground-muted" />
          <Text
            variant="caption"
            weight="semibold"
            color="foreground-muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t('photos.add')}
          </Text>
        </>
      )}
    </Pressable>
  );
}

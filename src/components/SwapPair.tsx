import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';

import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

export interface SwapSide {
  /** One to three photos. `null` stands for a photo that has been removed. */
  photos: (Schemas['Photo'] | null)[];
  title: string;
  /** Makes each photo a button. */
  links?: { label: string; onPress: () => void }[];
}

interface SwapPairProps {
  give: SwapSide;
  get: SwapSide;
}

/** The two sides of a swap, from the viewer's point of view. */
export function SwapPair({ give, get }: SwapPairProps): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <SidePhotos {...give} />
        <SidePhotos {...get} />
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-surface bg-swap">
            <Icon icon={ArrowLeftRight} size={17} color="on-swap" />
          </View>
        </View>
      </View>
      <View className="flex-row gap-2">
        <SideCaption label={t('youGive')} title={give.title} />
        <SideCaption label={t('youGet')} title={get.title} />
      </View>
    </View>
  );
}

function SidePhotos({ photos, links }: SwapSide): ReactElement {
  const [firstTile, ...otherTiles] = photos.map((photo, index) => (
    <PhotoTile key={index} photo={photo} link={links?.[index]} />
  ));
  return (
    <View className="aspect-[4/3] flex-1 flex-row gap-0.5 overflow-hidden rounded-control">
      {firstTile}
      {otherTiles.length > 0 && <View className="flex-1 gap-0.5">{otherTiles}</View>}
    </View>
  );
}

interface PhotoTileProps {
  photo: SwapSide['photos'][number];
  link: NonNullable<SwapSide['links']>[number] | undefined;
}

function PhotoTile({ photo, link }: PhotoTileProps): ReactElement {
  const image = (
    <Photo
      url={photo?.thumbnailUrl}
      placeholder={photo?.placeholder}
      className="flex-1 items-center justify-center"
    >
      {!photo && <Icon icon={ImageOff} color="foreground-muted" />}
    </Photo>
  );
  if (!link) return image;
  return (
    <Pressable
      role="button"
      aria-label={link.label}
      onPress={() => link.onPress()}
      className="flex-1 active:opacity-70"
    >
      {image}
    </Pressable>
  );
}

function SideCaption({ label, title }: { label: string; title: string }): ReactElement {
  return (
    <View accessible className="flex-1">
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
      <Text variant="secondary" weight="bold">
        {title}
      </Text>
    </View>
  );
}

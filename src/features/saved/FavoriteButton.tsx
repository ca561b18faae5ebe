import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { playHaptic } from '@/lib/haptics';

import { useIsFavorite, useSetFavorite } from './favoriteQueries';

interface FavoriteButtonProps {
  listingId: string;
  size?: 'small' | 'large';
}

export function FavoriteButton({ listingId, size = 'large' }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation('saved');
  const isFavorite = useIsFavorite(listingId);
  const { mutate: setFavorite } = useSetFavorite();

  return (
    <IconButton
      icon={Heart}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      size={size === 'small' ? 'small' : 'regular'}
      color={isFavorite ? 'danger' : 'foreground'}
      isFilled={isFavorite}
      onPress={() => {
        playHaptic('selection');
        setFavorite({ listingId, isFavorite: !isFavorite });
      }}
    />
  );
}

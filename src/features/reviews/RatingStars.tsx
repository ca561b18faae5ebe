import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import { RATINGS } from './ratings';

interface RatingStarsProps {
  value: number;
}

export function RatingStars({ value }: RatingStarsProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View
      accessible
      role="img"
      aria-label={t('starCount', { count: value })}
      className="flex-row gap-0.5"
    >
      {RATINGS.map((rating) => (
        <Icon
          key={rating}
          icon={Star}
          size={14}
          color={rating <= value ? 'primary-text' : 'border-strong'}
          isFilled={rating <= value}
        />
      ))}
    </View>
  );
}

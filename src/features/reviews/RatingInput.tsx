import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { playHaptic } from '@/lib/haptics';

import { RATINGS } from './ratings';

const RATING_NAMES = ['bad', 'poor', 'okay', 'good', 'excellent'] as const;

interface RatingInputProps {
  /** 0 until a star has been chosen. */
  value: number;
  onChange: (rating: number) => void;
}

export function RatingInput({ value, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation('reviews');
  const ratingName = RATING_NAMES[value - 1];
  return (
    <View>
      <View role="radiogroup" aria-label={t('rating')} className="flex-row justify-center">
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('starCount', { count: rating })}
            aria-checked={rating === value}
            onPress={() => {
              playHaptic('selection');
              onChange(rating);
            }}
            className="h-11 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              icon={Star}
              size={32}
              color={rating <= value ? 'primary-text' : 'border-strong'}
              isFilled={rating <= value}
            />
          </Pressable>
        ))}
      </View>
      {ratingName && (
        <Text weight="bold" color="primary-text" align="center">
          {t(`ratingNames.${ratingName}`)}
        </Text>
      )}
    </View>
  );
}

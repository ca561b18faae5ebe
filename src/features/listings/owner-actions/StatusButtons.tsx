import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingStatus } from '@/api/listings';
import { Button } from '@/components/Button';

import type { OwnerStatus } from './mutations';
import { NEXT_STATUSES } from './nextStatuses';

interface StatusButtonsProps {
  status: ListingStatus;
  /** `large` is for a screen's footer, where completing is the primary action. */
  size: 'small' | 'large';
  onSelect: (status: OwnerStatus) => void;
}

export function StatusButtons({ status, size, onSelect }: StatusButtonsProps): ReactElement | null {
  const { t } = useTranslation('listings');
  if (NEXT_STATUSES[status].length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {NEXT_STATUSES[status].map((nextStatus) => (
        <Button
          key={nextStatus}
          label={t(`actions.${nextStatus}`)}
          variant={size === 'large' && nextStatus === 'completed' ? 'primary' : 'secondary'}
          size={size}
          onPress={() => onSelect(nextStatus)}
          className="grow"
        />
      ))}
    </View>
  );
}

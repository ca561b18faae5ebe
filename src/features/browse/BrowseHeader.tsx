import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useAccount } from '@/features/session/useAccount';
import { formatDistance } from '@/lib/format';

export function BrowseHeader(): ReactElement {
  const { t } = useTranslation('browse');
  const router = useRouter();
  const { homeLabel, radiusKm } = useAccount();
  const distance = formatDistance(radiusKm);

  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-2.5 pt-1.5">
      <Pressable
        role="button"
        aria-label={t('changeLocation', { distance, place: homeLabel })}
        onPress={() => router.navigate('/set-location')}
        className="shrink active:opacity-60"
      >
        <Text variant="secondary" color="foreground-muted">
          {t('within', { distance })}
        </Text>
        <View className="-mt-0.5 flex-row items-center gap-1">
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
            {homeLabel}
          </Text>
          <Icon icon={ChevronDown} />
        </View>
      </Pressable>
      <NotificationBell />
    </View>
  );
}

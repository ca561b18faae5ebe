import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/useIsOnline';

import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBarProps {
  /** Replaces the default "Offline". */
  message?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBar({ message }: OfflineBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-foreground px-4 py-1.5">
      <Icon icon={WifiOff} size={15} color="background" />
      <Text
        role="status"
        variant="secondary"
        weight="semibold"
        color="background"
        className="shrink"
      >
        {message ?? t('offline.bar')}
      </Text>
    </View>
  );
}

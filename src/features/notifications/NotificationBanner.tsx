import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { joinDetails } from '@/lib/format';
import type { PushNotification } from '@/services/pushService';

import { getKindAppearance } from './notificationKinds';

interface NotificationBannerProps {
  notification: PushNotification;
  onPress: () => void;
  onClose: () => void;
}

export function NotificationBanner({
  notification: { kind, title, body },
  onPress,
  onClose,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  useAnnouncement(joinDetails([title, body]));

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={{ position: 'absolute', top: insets.top, left: 8, right: 8 }}
    >
      <View className="flex-row items-center rounded-card bg-primary pe-1">
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-3 py-3 ps-3.5 active:opacity-60"
        >
          <IconTile {...getKindAppearance(kind)} />
          <View className="flex-1">
            <Text weight="bold" color="on-primary" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" color="on-primary" numberOfLines={2}>
              {body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon={X}
          label={t('dismiss')}
          variant="plain"
          size="small"
          color="on-primary"
          onPress={onClose}
        />
      </View>
    </Animated.View>
  );
}

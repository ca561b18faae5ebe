import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Notification } from '@/api/notifications';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatListTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { getKindAppearance } from './notificationKinds';

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { kind, title, body, read, createdAt } = notification;
  const time = formatListTime(createdAt);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([!read && t('unread'), title, body, time])}
      onPress={() => onPress(notification)}
      className="flex-row items-start gap-3 p-3.5 active:bg-surface-muted"
    >
      <IconTile {...getKindAppearance(kind)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight={read ? 'semibold' : 'bold'} numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text
            variant="secondary"
            weight={read ? 'regular' : 'bold'}
            color={read ? 'foreground-muted' : 'primary-text'}
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Text color={read ? 'foreground-muted' : 'foreground'} className="flex-1">
            {body}
          </Text>
          {!read && <View className="h-2.5 w-2.5 rounded-full bg-danger" />}
        </View>
      </View>
    </Pressable>
  );
}

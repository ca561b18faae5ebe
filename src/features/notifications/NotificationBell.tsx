import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { unreadCountQuery } from './queries';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const { data: unreadCount } = useQuery(unreadCountQuery);
  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}

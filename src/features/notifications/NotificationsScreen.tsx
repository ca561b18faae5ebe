import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { flattenPages } from '@/features/listings/queries';

import { NotificationRow } from './NotificationRow';
import { PushPermissionBanner } from './PushPermissionBanner';
import { notificationListQuery } from './queries';
import { useMarkAllRead } from './useMarkAllRead';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useInfiniteQuery({ ...notificationListQuery, select: flattenPages });
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllRead();

  const markAllButton = query.data?.some(({ read }) => !read) && (
    <IconButton icon={CheckCheck} label={t('markAllRead')} onPress={markAllRead} />
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} trailing={markAllButton} />}>
      <PushPermissionBanner className="px-4 pb-3" />
      <GroupedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(item) => <NotificationRow notification={item} onPress={openNotification} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

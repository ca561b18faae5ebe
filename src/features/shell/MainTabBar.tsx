import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/TabBar';
import { useUnreadTotal } from '@/features/chat/useUnreadTotal';

export function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unreadTotal = useUnreadTotal();

  const tabs = [
    { routeName: 'index', label: t('tabs.browse'), icon: Compass },
    { routeName: 'mine', label: t('tabs.mine'), icon: LayoutGrid },
    { routeName: 'chats', label: t('tabs.chats'), icon: MessageCircle, badgeCount: unreadTotal },
    { routeName: 'profile', label: t('tabs.profile'), icon: UserRound },
  ];

  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <TabBar
      tabs={tabs.map(({ routeName, ...tab }) => ({
        ...tab,
        isSelected: state.routes[state.index]?.name === routeName,
        onPress: () => selectTab(routeName),
      }))}
      centerAction={{ label: t('tabs.sell'), onPress: () => router.navigate('/listings/new') }}
    />
  );
}

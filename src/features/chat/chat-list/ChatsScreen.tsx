import { useInfiniteQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { LargeTitleHeader } from '@/components/LargeTitleHeader';
import { Screen } from '@/components/Screen';
import { flattenPages } from '@/features/listings/queries';

import { conversationListQuery } from '../queries';
import { ConversationRow } from './ConversationRow';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const query = useInfiniteQuery({ ...conversationListQuery, select: flattenPages });

  return (
    <Screen header={<LargeTitleHeader title={t('list.title')} />}>
      <GroupedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.browse'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

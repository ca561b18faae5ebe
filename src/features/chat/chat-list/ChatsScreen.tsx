import { useInfiniteQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { LargeTitleHeader } from '@/components/LargeTitleHeader';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PagedList } from '@/components/PagedList';
import { QueryState } from '@/components/QueryState';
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
      <QueryState
        query={query}
        skeleton={<ListSkeleton />}
        isEmpty={(conversations) => conversations.length === 0}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.browse'), onPress: () => router.navigate('/') }}
          />
        }
      >
        {(conversations) => (
          <PagedList
            query={query}
            data={conversations}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ConversationRow
                conversation={item}
                isFirst={index === 0}
                isLast={index === conversations.length - 1}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

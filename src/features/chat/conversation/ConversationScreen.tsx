import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { findListedConversation } from '../chatCache';
import { createConversationQuery } from '../queries';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ConversationView } from './ConversationView';

interface ConversationScreenProps {
  conversationId: string;
}

export function ConversationScreen({ conversationId }: ConversationScreenProps): ReactElement {
  const { t } = useTranslation('chat');
  const queryClient = useQueryClient();
  const query = useQuery({
    ...createConversationQuery(conversationId),
    initialData: () => findListedConversation(queryClient, conversationId),
  });

  if (query.data) return <ConversationView key={conversationId} conversation={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryState query={query} skeleton={<ConversationSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Text } from '@/components/Text';

import { Composer } from '../composer/Composer';
import type { OutboxContent } from '../outbox/outboxStore';

interface ConversationFooterProps {
  conversation: Conversation;
  onSend: (content: OutboxContent) => void;
}

/** The composer, or the reason why the member cannot write. */
export function ConversationFooter({
  conversation,
  onSend,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation('chat');

  if (conversation.otherMember.isDeleted) {
    return (
      <ScreenFooter>
        <Text color="foreground-muted" align="center" className="py-2.5">
          {t('composer.deleted')}
        </Text>
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Composer conversation={conversation} onSend={onSend} />
    </ScreenFooter>
  );
}

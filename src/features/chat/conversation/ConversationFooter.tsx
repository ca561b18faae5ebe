import Ban from 'lucide-react-native/icons/ban';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { Banner } from '@/components/Banner';
import { useUnblockMember } from '@/features/safety/blockMutations';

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
  const unblock = useUnblockMember();
  const { otherMember, isBlockedByViewer } = conversation;

  if (otherMember.isDeleted) {
    return <Banner tone="neutral" icon={UserX} message={t('composer.deleted')} />;
  }
  if (isBlockedByViewer) {
    const action = {
      label: t('composer.unblock'),
      isBusy: unblock.isPending,
      onPress: () => unblock.mutate(otherMember),
    };
    return <Banner tone="neutral" icon={Ban} message={t('composer.blocked')} action={action} />;
  }
  return <Composer conversation={conversation} onSend={onSend} />;
}

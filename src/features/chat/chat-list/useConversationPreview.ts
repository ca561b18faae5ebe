import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { useOfferSummary } from '@/features/offers/useOfferSummary';
import type { ColorToken } from '@/lib/theme';

import { useComposerDraft } from '../composerDrafts';
import { getMessageSummary } from '../messageContent';
import { useOutboxStore } from '../outbox/outboxStore';
import { useIsOtherMemberTyping } from '../typingStore';

interface ConversationPreview {
  text: string;
  color: ColorToken;
  isQueued?: boolean;
}

/** Returns the last line of a Chats row: whatever in the conversation most needs attention. */
export function useConversationPreview(conversation: Conversation): ConversationPreview {
  const { id, lastMessage, otherMember, unreadCount } = conversation;
  const { t } = useTranslation('chat');
  const isTyping = useIsOtherMemberTyping(id);
  const offerSummary = useOfferSummary(lastMessage?.offerId);
  const draft = useComposerDraft(id).trim();
  const unsentMessage = useOutboxStore((state) =>
    state.messages.findLast(({ conversationId }) => conversationId === id),
  );

  if (isTyping) return { text: t('typing'), color: 'primary-text' };
  if (lastMessage && unreadCount > 0) {
    return { text: offerSummary ?? getMessageSummary(lastMessage), color: 'foreground' };
  }
  if (unsentMessage) {
    const summary = getMessageSummary(unsentMessage);
    return unsentMessage.status === 'failed'
      ? { text: t('list.unsent', { summary }), color: 'danger' }
      : { text: t('list.own', { summary }), color: 'foreground-muted', isQueued: true };
  }
  if (draft) return { text: t('list.draft', { summary: draft }), color: 'primary-text' };
  if (!lastMessage) return { text: t('list.noMessages'), color: 'foreground-muted' };
  if (offerSummary) return { text: offerSummary, color: 'foreground-muted' };

  const summary = getMessageSummary(lastMessage);
  const text = lastMessage.senderId === otherMember.id ? summary : t('list.own', { summary });
  return { text, color: 'foreground-muted' };
}

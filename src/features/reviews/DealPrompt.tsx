import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { CompleteItemsButton } from '@/features/offers/CompleteItemsButton';
import { getItemsToComplete } from '@/features/offers/offerSides';
import { useLatestOffer } from '@/features/offers/queries';
import { useAccount } from '@/features/session/useAccount';

import { ConfirmDealPrompt } from './ConfirmDealPrompt';
import { PromptPanel } from './PromptPanel';
import { useConversationDeal } from './queries';
import { ReviewPrompt } from './ReviewPrompt';

interface DealPromptProps {
  conversation: Conversation;
}

/** The viewer's next step after a listing is completed: complete their own, confirm, or review. */
export function DealPrompt({ conversation }: DealPromptProps): ReactElement | null {
  const { t } = useTranslation('reviews');
  const viewerId = useAccount().id;
  const { data: offer } = useLatestOffer(conversation.id);
  const { data: deal } = useConversationDeal(conversation.id);
  const { displayName: name, isDeleted } = conversation.otherMember;

  if (offer?.status === 'completed' && getItemsToComplete(offer, viewerId).length > 0) {
    return (
      <PromptPanel title={t('complete.title')} message={t('complete.message')}>
        <CompleteItemsButton offer={offer} />
      </PromptPanel>
    );
  }
  if (!deal || isDeleted) return null;

  switch (deal.status) {
    case 'confirmed':
      return <ReviewPrompt deal={deal} name={name} />;
    case 'unconfirmed':
      return deal.buyerId === viewerId ? (
        <ConfirmDealPrompt dealId={deal.id} name={name} title={conversation.listing.title} />
      ) : (
        <PromptPanel title={t('waiting.title', { name })} message={t('waiting.message')} />
      );
    case 'denied':
      return null;
  }
}

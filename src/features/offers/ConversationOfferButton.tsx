import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { Button } from '@/components/Button';

import { OfferSheet } from './OfferSheet';
import { useLatestOffer } from './queries';

interface ConversationOfferButtonProps {
  conversation: Conversation;
}

/** Shown only while the conversation can take a new offer. */
export function ConversationOfferButton({
  conversation,
}: ConversationOfferButtonProps): ReactElement {
  const { t } = useTranslation('offers');
  const [isOpen, setIsOpen] = useState(false);
  const { data: latestOffer, isLoading } = useLatestOffer(conversation.id);
  const { listing, otherMember } = conversation;

  const hasOpenOffer = latestOffer?.status === 'pending' || latestOffer?.status === 'accepted';
  const isListingAvailable =
    listing.status === 'active' ||
    (listing.status === 'reserved' &&
      listing.isReservedForViewer &&
      latestOffer?.status !== 'completed');
  const isMemberAvailable = !conversation.isBlockedByViewer && !otherMember.isDeleted;

  return (
    <>
      {!isLoading && !hasOpenOffer && isListingAvailable && isMemberAvailable && (
        <Button
          label={t('makeOffer')}
          variant="secondary"
          size="small"
          className="max-w-[45%]"
          onPress={() => setIsOpen(true)}
        />
      )}
      <OfferSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        listingId={listing.id}
        conversation={conversation}
      />
    </>
  );
}

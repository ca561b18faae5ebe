import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { OfferCard } from './OfferCard';
import { OfferSheet } from './OfferSheet';
import { useLatestOffer } from './queries';

interface ConversationOfferButtonProps {
  conversation: Conversation;
}

/** Shows the pending or accepted offer, however far it has scrolled away, or starts a new one. */
export function ConversationOfferButton({
  conversation,
}: ConversationOfferButtonProps): ReactElement {
  const { t } = useTranslation('offers');
  const [openSheet, setOpenSheet] = useState<'current' | 'new' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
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
      {hasOpenOffer && (
        <Button
          label={t(latestOffer.status === 'accepted' ? 'current.viewDeal' : 'current.viewOffer')}
          variant="secondary"
          size="small"
          className="max-w-[45%]"
          onPress={() => setOpenSheet('current')}
        />
      )}
      {!isLoading && !hasOpenOffer && isListingAvailable && isMemberAvailable && (
        <Button
          label={t('makeOffer')}
          variant="secondary"
          size="small"
          className="max-w-[45%]"
          onPress={() => setOpenSheet('new')}
        />
      )}
      <Sheet isOpen={openSheet === 'current'} onClose={closeSheet} title={t('current.title')}>
        {latestOffer && <OfferCard offerId={latestOffer.id} />}
      </Sheet>
      <OfferSheet
        isOpen={openSheet === 'new'}
        onClose={closeSheet}
        listingId={listing.id}
        conversation={conversation}
      />
    </>
  );
}

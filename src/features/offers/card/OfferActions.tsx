import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer, OfferDecision } from '@/api/offers';
import { Button, type ButtonAction } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/features/session/useAccount';

import { CompleteItemsButton } from '../CompleteItemsButton';
import { OfferSheet } from '../OfferSheet';
import { getItemsToComplete } from '../offerSides';
import { useOfferDecision } from '../useOfferDecision';

interface OfferActionsProps {
  offer: Offer;
}

export function OfferActions({ offer }: OfferActionsProps): ReactElement {
  const { t } = useTranslation('offers');
  const viewerId = useAccount().id;
  const { mutate: decide, isPending, variables: lastDecision } = useOfferDecision(offer.id);
  const [openSheet, setOpenSheet] = useState<'counter' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const getButtonProps = (decision: OfferDecision): ButtonAction & { isDisabled: boolean } => ({
    label: t(`actions.${decision}`),
    onPress: () => decide(decision),
    isBusy: isPending && lastDecision === decision,
    isDisabled: isPending && lastDecision !== decision,
  });

  return (
    <>
      {offer.status === 'pending' && offer.senderId === viewerId && (
        <Button {...getButtonProps('withdraw')} variant="secondary" size="small" />
      )}
      {offer.status === 'pending' && offer.senderId !== viewerId && (
        <View className="gap-2">
          <Button {...getButtonProps('accept')} size="small" />
          <View className="flex-row gap-2">
            <Button
              label={t('actions.counter')}
              variant="secondary"
              size="small"
              className="flex-1"
              isDisabled={isPending}
              onPress={() => setOpenSheet('counter')}
            />
            <Button
              {...getButtonProps('decline')}
              variant="secondary"
              size="small"
              className="flex-1"
            />
          </View>
        </View>
      )}
      {offer.status === 'accepted' && (
        <View className="gap-2">
          {getItemsToComplete(offer, viewerId).length > 0 && <CompleteItemsButton offer={offer} />}
          <Button
            {...getButtonProps('cancel')}
            variant="secondary"
            size="small"
            onPress={() => setOpenSheet('cancel')}
          />
        </View>
      )}
      <OfferSheet
        isOpen={openSheet === 'counter'}
        onClose={closeSheet}
        listingId={offer.sellerItem.listingId}
        conversation={{ id: offer.conversationId, buyerId: offer.buyerId }}
        counteredOffer={offer}
      />
      <ConfirmSheet
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title={t('cancel.title')}
        message={t(`cancel.messages.${offer.kind}`)}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        onConfirm={() => {
          closeSheet();
          decide('cancel');
        }}
      />
    </>
  );
}

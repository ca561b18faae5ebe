import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateListing } from '@/api/listings';
import type { Offer } from '@/api/offers';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { applySavedListing } from '@/features/listings/cacheUpdates';
import { useAccount } from '@/features/session/useAccount';
import { playHaptic } from '@/lib/haptics';

import { formatOfferSide } from './formatOfferSide';
import { getItemsToComplete } from './offerSides';
import { offerKeys } from './queryKeys';

interface CompleteItemsButtonProps {
  offer: Offer;
}

/** Completes the viewer's own listings in an offer, after a confirmation. */
export function CompleteItemsButton({ offer }: CompleteItemsButtonProps): ReactElement {
  const { t } = useTranslation('offers');
  const queryClient = useQueryClient();
  const items = getItemsToComplete(offer, useAccount().id);
  const [isConfirming, setIsConfirming] = useState(false);

  const completion = useMutation({
    mutationFn: async () => {
      for (const { listingId } of items) {
        applySavedListing(queryClient, await updateListing(listingId, { status: 'completed' }));
      }
    },
    onSuccess: () => {
      playHaptic('success');
      setIsConfirming(false);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: offerKeys.all }),
  });

  return (
    <>
      <Button
        label={t('complete.action')}
        size="small"
        onPress={() => {
          completion.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('complete.title')}
        message={t('complete.message', {
          items: formatOfferSide({ items, amountMinor: 0 }, offer.currency),
        })}
        confirmLabel={t('complete.confirm')}
        onConfirm={() => completion.mutate()}
        isBusy={completion.isPending}
        error={completion.error}
      />
    </>
  );
}

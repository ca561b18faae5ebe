import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors, hasErrorCode } from '@/api/errors';
import type { Listing } from '@/api/listings';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOpenConversation } from '@/features/chat/useOpenConversation';
import { useAccount } from '@/features/session/useAccount';
import { playHaptic } from '@/lib/haptics';

import { getInitialItems, type OfferContext } from './offerContext';
import { createOfferFormSchema, getDefaultValues } from './offerFormSchema';
import { OfferListingRow } from './OfferListingRow';
import { PriceFields } from './PriceFields';
import { SwapFields } from './SwapFields';
import { useSendOffer } from './useSendOffer';

interface OfferFormProps {
  listing: Listing;
  context: OfferContext;
  onClose: () => void;
}

export function OfferForm({ listing, context, onClose }: OfferFormProps): ReactElement {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const account = useAccount();
  const sending = useSendOffer(listing.id, context);
  const conversationOpening = useOpenConversation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createOfferFormSchema(listing.currency)),
    defaultValues: getDefaultValues(listing, context),
  });
  const { field: kindField } = useController({ control, name: 'kind' });

  const isSwap = kindField.value === 'swap';
  // The control also appears when an edit has made the chosen kind impossible.
  const hasKindControl = listing.type !== (isSwap ? 'exchange' : 'sale');

  const submit = handleSubmit((terms) =>
    sending.mutate(terms, {
      onSuccess: (offer) => {
        playHaptic('success');
        onClose();
        if (!context.conversation) router.navigate(`/conversations/${offer.conversationId}`);
      },
      onError: (error) => applyFieldErrors(error, setError, ['listingIds']),
    }),
  );

  const submitButton = (
    <>
      <ErrorBanner error={sending.error} />
      {hasErrorCode(sending.error, 'offer_already_open') && !context.conversation ? (
        <Button
          label={t('sheet.viewOpenOffer')}
          isBusy={conversationOpening.isPending}
          onPress={() => conversationOpening.mutate(listing.id, { onSuccess: onClose })}
        />
      ) : (
        <Button
          label={context.counteredOffer ? t('sheet.sendCounter') : t('sheet.send')}
          variant={isSwap ? 'swap' : 'primary'}
          icon={isSwap ? ArrowLeftRight : undefined}
          isBusy={sending.isPending}
          onPress={() => void submit()}
        />
      )}
    </>
  );

  return (
    <>
      <OfferListingRow listing={listing} kind={kindField.value} />
      {hasKindControl && (
        <SegmentedControl
          label={t('sheet.kind')}
          options={[
            { value: 'price', label: t('sheet.kinds.price') },
            { value: 'swap', label: t('sheet.kinds.swap') },
          ]}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      {isSwap ? (
        <SwapFields
          control={control}
          currency={listing.currency}
          buyerId={context.conversation?.buyerId ?? account.id}
          initialItems={getInitialItems(context)}
          submitButton={submitButton}
          onPostItem={() => {
            onClose();
            router.navigate('/listings/new');
          }}
        />
      ) : (
        <>
          <PriceFields control={control} listing={listing} />
          {submitButton}
        </>
      )}
    </>
  );
}

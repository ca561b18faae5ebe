import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryState } from '@/components/QueryState';
import { Sheet, type SheetState } from '@/components/Sheet';
import { useListing } from '@/features/listings/queries';

import type { OfferContext } from './sheet/offerContext';
import { OfferForm } from './sheet/OfferForm';

interface OfferSheetProps extends SheetState, OfferContext {
  listingId: string;
}

/** Makes a price offer, a swap offer or a counter-offer. */
export function OfferSheet({ isOpen, ...contentProps }: OfferSheetProps): ReactElement {
  const { t } = useTranslation('offers');
  const title = contentProps.counteredOffer ? t('sheet.counterTitle') : t('makeOffer');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={contentProps.onClose}
      title={title}
      description={t('sheet.description')}
    >
      <OfferSheetContent {...contentProps} />
    </Sheet>
  );
}

function OfferSheetContent({
  listingId,
  onClose,
  ...context
}: Omit<OfferSheetProps, 'isOpen'>): ReactElement {
  const query = useListing(listingId);
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={3} className="" />}>
      {(listing) => <OfferForm listing={listing} context={context} onClose={onClose} />}
    </QueryState>
  );
}

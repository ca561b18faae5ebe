import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import { OfferSheet } from './OfferSheet';

interface MakeOfferButtonProps {
  listingId: string;
  className?: string;
}

export function MakeOfferButton({ listingId, className }: MakeOfferButtonProps): ReactElement {
  const { t } = useTranslation('offers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('makeOffer')}
        variant="secondary"
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <OfferSheet isOpen={isOpen} onClose={() => setIsOpen(false)} listingId={listingId} />
    </>
  );
}

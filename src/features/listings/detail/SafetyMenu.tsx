import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/listings';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useSafetyActions } from '@/features/safety/useSafetyActions';
import { goBack } from '@/lib/navigation';

interface SafetyMenuProps {
  listing: Listing;
}

/** Reports the listing or blocks its owner. */
export function SafetyMenu({ listing }: SafetyMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { actions, sheets } = useSafetyActions({
    member: listing.owner,
    target: { targetType: 'listing', targetId: listing.id },
    onBlocked: goBack,
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsOpen(true)} />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />
      {sheets}
    </>
  );
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import type { Role } from '../offerSides';

interface NothingToOfferProps {
  role: Role;
  onPostItem: () => void;
}

/** The buyer has no active listing. `role` is the viewer's. */
export function NothingToOffer({ role, onPostItem }: NothingToOfferProps): ReactElement {
  const { t } = useTranslation(['offers', 'listings']);
  return (
    <EmptyState
      icon={ArrowLeftRight}
      title={t(`sheet.empty.${role}.title`)}
      message={t(`sheet.empty.${role}.message`)}
      action={role === 'buyer' ? { label: t('listings:postItem'), onPress: onPostItem } : undefined}
    />
  );
}

import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingSummary } from '@/api/listings';
import { IconButton } from '@/components/IconButton';

import { isEditable } from '../owner-actions/nextStatuses';
import type { OwnerActions } from '../owner-actions/useOwnerActions';

interface OwnerToolbarProps {
  listing: ListingSummary;
  onAction: OwnerActions['startAction'];
}

export function OwnerToolbar({ listing, onAction }: OwnerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      {isEditable(listing.status) && (
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate(`/listings/${listing.id}/edit`)}
        />
      )}
      {listing.status !== 'archived' && (
        <IconButton
          icon={Trash}
          label={t('delete')}
          color="danger"
          onPress={() => onAction('delete', listing)}
        />
      )}
    </>
  );
}

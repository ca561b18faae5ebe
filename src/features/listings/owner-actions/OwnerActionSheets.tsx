import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';

import { useDeleteListing } from './mutations';
import { isEditable } from './nextStatuses';
import { StatusForm } from './StatusForm';
import type { OwnerActions } from './useOwnerActions';

const CONFIRMED_STATUSES = ['reserved', 'completed'] as const;

interface OwnerActionSheetsProps {
  actions: OwnerActions;
  onDeleted?: () => void;
}

export function OwnerActionSheets({
  actions: { listing, openSheet, startAction, changeStatus, closeSheet },
  onDeleted,
}: OwnerActionSheetsProps): ReactElement | null {
  const { t } = useTranslation(['listings', 'common']);
  const router = useRouter();
  const deletion = useDeleteListing();

  if (!listing) return null;

  const editAction: SheetAction = {
    label: t('common:edit'),
    icon: Pencil,
    onPress: () => router.navigate(`/listings/${listing.id}/edit`),
  };
  const deleteAction: SheetAction = {
    label: t('common:delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => startAction('delete', listing),
  };

  const closeDeleteSheet = (): void => {
    closeSheet();
    deletion.reset();
  };

  const confirmDeletion = (): void => {
    deletion.mutate(listing.id, {
      onSuccess: () => {
        closeSheet();
        onDeleted?.();
      },
    });
  };

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={listing.title}
        actions={isEditable(listing.status) ? [editAction, deleteAction] : [deleteAction]}
      />
      {CONFIRMED_STATUSES.map((status) => (
        <Sheet
          key={status}
          isOpen={openSheet === status}
          onClose={closeSheet}
          title={t(`statusSheet.${status}.title`)}
          description={t(`statusSheet.${status}.message`)}
        >
          <StatusForm
            key={listing.id}
            listingId={listing.id}
            status={status}
            onConfirm={(change) => {
              closeSheet();
              changeStatus(change);
            }}
            onCancel={closeSheet}
          />
        </Sheet>
      ))}
      <ConfirmSheet
        isOpen={openSheet === 'active'}
        onClose={closeSheet}
        title={t('statusSheet.active.title')}
        message={t('statusSheet.active.message')}
        confirmLabel={t('statusSheet.active.confirm')}
        onConfirm={() => {
          closeSheet();
          changeStatus({ listingId: listing.id, status: 'active' });
        }}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeDeleteSheet}
        title={t('deleteSheet.title')}
        message={t('deleteSheet.message')}
        confirmLabel={t('deleteSheet.confirm')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={confirmDeletion}
      />
    </>
  );
}

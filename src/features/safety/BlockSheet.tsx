import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetState } from '@/components/Sheet';

import { type MemberIdentity, useBlockMember } from './blockMutations';

interface BlockSheetProps extends SheetState {
  member: MemberIdentity;
  onBlocked?: () => void;
}

export function BlockSheet({ member, isOpen, onClose, onBlocked }: BlockSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const mutation = useBlockMember();

  const closeSheet = (): void => {
    mutation.reset();
    onClose();
  };
  const handleSuccess = (): void => {
    onClose();
    onBlocked?.();
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('block.title', { name: member.displayName })}
      message={t('block.message')}
      confirmLabel={t('block.confirm')}
      isDestructive
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(member, { onSuccess: handleSuccess })}
    />
  );
}

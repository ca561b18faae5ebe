import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetState } from '@/components/Sheet';
import { useHasUnsentMessages } from '@/features/chat/useHasUnsentMessages';
import { useHasDraft } from '@/features/listing-editor/useHasDraft';
import { signOut } from '@/features/session/session';

export function SignOutSheet({ isOpen, onClose }: SheetState): ReactElement {
  const { t } = useTranslation('profile');
  const hasDraft = useHasDraft();
  const hasUnsentMessages = useHasUnsentMessages();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive={hasDraft || hasUnsentMessages}
      onConfirm={() => {
        onClose();
        void signOut();
      }}
    >
      {hasDraft && <Banner tone="danger" icon={TriangleAlert} message={t('signOut.draft')} />}
      {hasUnsentMessages && (
        <Banner tone="danger" icon={TriangleAlert} message={t('signOut.unsentMessages')} />
      )}
    </ConfirmSheet>
  );
}

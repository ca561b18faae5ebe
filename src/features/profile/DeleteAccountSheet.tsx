import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteAccount } from '@/api/account';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import type { SheetState } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import { eraseSession } from '@/features/session/session';

const CONSEQUENCES = [
  { name: 'listings', icon: Archive },
  { name: 'personalData', icon: Eraser },
  { name: 'messages', icon: MessageCircle },
] as const;

export function DeleteAccountSheet({ isOpen, onClose }: SheetState): ReactElement {
  const { t } = useTranslation('profile');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      onClose();
      await eraseSession();
      showToast(t('deleteAccount.done'), 'success');
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
    >
      <Card className="gap-3 p-3.5">
        {CONSEQUENCES.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconTile icon={icon} tone="neutral" />
            <Text className="flex-1">{t(`deleteAccount.${name}`)}</Text>
          </View>
        ))}
      </Card>
    </ConfirmSheet>
  );
}

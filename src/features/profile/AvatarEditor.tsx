import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateAccount } from '@/api/account';
import { getErrorMessage } from '@/api/errors';
import { uploadPhoto } from '@/api/media';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toastStore';
import { PhotoSourceSheet } from '@/features/media/PhotoSourceSheet';
import { setAccount } from '@/features/session/sessionStore';
import { useAccount } from '@/features/session/useAccount';
import type { StoredPhoto } from '@/services/photoStore';
import { useServices } from '@/services/ServicesContext';

/** Shows the avatar, and saves a new one as soon as it is picked. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation('profile');
  const { displayName, avatarUrl } = useAccount();
  const { photoStore } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const change = useMutation({
    /** A null `photo` removes the avatar. */
    mutationFn: async (photo: StoredPhoto | null) => {
      const upload = photo && (await uploadPhoto(photoStore, photo.fileName, 'avatar'));
      return updateAccount({ avatarUrl: upload?.url ?? null });
    },
    onSuccess: (account, photo) => {
      setAccount(account);
      showToast(t(photo ? 'edit.photoSaved' : 'edit.photoRemoved'), 'success');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: (_account, _error, photo) => photo && photoStore.deletePhoto(photo.fileName),
  });
  const pendingPhoto = change.isPending ? change.variables : null;
  const removeAction = {
    label: t('edit.removePhoto'),
    icon: Trash,
    isDestructive: true,
    onPress: () => change.mutate(null),
  };

  return (
    <View className="items-center gap-3 py-3">
      <Avatar
        name={displayName}
        url={pendingPhoto ? photoStore.getUri(pendingPhoto.fileName) : avatarUrl}
        size={112}
      />
      <Button
        label={t(avatarUrl ? 'edit.changePhoto' : 'edit.addPhoto')}
        icon={Camera}
        variant="secondary"
        size="small"
        isBusy={change.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={change.mutate}
        extraActions={avatarUrl ? [removeAction] : []}
      />
    </View>
  );
}

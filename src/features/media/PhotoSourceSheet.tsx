import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/toastStore';
import type { LocalPhoto } from '@/services/photoPicker';
import type { StoredPhoto } from '@/services/photoStore';
import { useServices } from '@/services/ServicesContext';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  maxCount?: number;
  /** Called once per photo, in the order picked. The caller deletes the stored file. */
  onPick: (photo: StoredPhoto) => void;
  /** Receives the number of picked photos that are still being compressed, ending with 0. */
  onPendingCountChange?: (pendingCount: number) => void;
  extraActions?: SheetAction[];
}

/** Offers the camera and the gallery, and compresses what the member picks into the photo store. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  maxCount = 1,
  onPick,
  onPendingCountChange,
  extraActions = [],
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation('media');
  const { photoPicker, photoStore } = useServices();
  const [isCameraBlocked, setIsCameraBlocked] = useState(false);

  async function takePhoto(): Promise<LocalPhoto[]> {
    const permission = await photoPicker.requestCameraPermission();
    if (permission === 'granted') {
      const photo = await photoPicker.takePhoto();
      return photo ? [photo] : [];
    }
    if (permission === 'blocked') setIsCameraBlocked(true);
    else showToast(t('camera.denied'), 'error');
    return [];
  }

  async function importPhotos(selection: Promise<LocalPhoto[]>): Promise<void> {
    const photos = await selection.catch(() => {
      showToast(t('pickerFailed'), 'error');
      return [];
    });
    // Some Android galleries ignore the selection limit.
    if (photos.length > maxCount) showToast(t('tooMany', { maxCount }), 'error');

    // One at a time: a decoded camera photo takes about 50 MB of memory.
    const acceptedPhotos = photos.slice(0, maxCount);
    for (const [index, photo] of acceptedPhotos.entries()) {
      onPendingCountChange?.(acceptedPhotos.length - index);
      await photoStore.savePhoto(photo).then(onPick, () => showToast(t('unreadable'), 'error'));
    }
    onPendingCountChange?.(0);
  }

  function openSettings(): void {
    setIsCameraBlocked(false);
    void Linking.openSettings();
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(maxCount > 1 ? 'addPhotos' : 'addPhoto')}
        actions={[
          { label: t('takePhoto'), icon: Camera, onPress: () => void importPhotos(takePhoto()) },
          {
            label: t('chooseFromGallery'),
            icon: Images,
            onPress: () => void importPhotos(photoPicker.pickFromLibrary(maxCount)),
          },
          ...extraActions,
        ]}
      />
      <ConfirmSheet
        isOpen={isCameraBlocked}
        onClose={() => setIsCameraBlocked(false)}
        title={t('camera.blockedTitle')}
        message={t('camera.blockedMessage')}
        confirmLabel={t('camera.openSettings')}
        onConfirm={openSettings}
      />
    </>
  );
}

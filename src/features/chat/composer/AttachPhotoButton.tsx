import Image from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PhotoSourceSheet } from '@/features/media/PhotoSourceSheet';
import type { StoredPhoto } from '@/services/photoStore';

const MAX_PHOTO_COUNT = 6;

interface AttachPhotoButtonProps {
  onPick: (photo: StoredPhoto) => void;
}

export function AttachPhotoButton({ onPick }: AttachPhotoButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Image}
        label={t('composer.attachPhoto')}
        variant="plain"
        color="foreground-muted"
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={MAX_PHOTO_COUNT}
        onPick={onPick}
      />
    </>
  );
}

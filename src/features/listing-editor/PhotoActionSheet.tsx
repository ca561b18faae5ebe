import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import type { SheetState } from '@/components/Sheet';

interface PhotoActionSheetProps extends SheetState {
  index: number;
  photoCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function PhotoActionSheet({
  index,
  photoCount,
  onMove,
  onRemove,
  ...sheetState
}: PhotoActionSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const actions = [
    index > 0 && { label: t('photos.makeCover'), icon: Star, onPress: () => onMove(0) },
    index > 1 && {
      label: t('photos.moveEarlier'),
      icon: ListStart,
      onPress: () => onMove(index - 1),
    },
    index < photoCount - 1 && {
      label: t('photos.moveLater'),
      icon: ListEnd,
      onPress: () => onMove(index + 1),
    },
    { label: t('photos.remove'), icon: Trash2, onPress: onRemove, isDestructive: true },
  ];

  return (
    <ActionSheet
      {...sheetState}
      title={t('photos.position', { position: index + 1 })}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';

const icons = { back: ChevronLeft, close: X };

export type BackIcon = keyof typeof icons;

interface BackButtonProps {
  icon?: BackIcon;
  variant?: 'surface' | 'plain';
  onPress?: () => void;
}

export function BackButton({
  icon = 'back',
  variant,
  onPress = goBack,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={icons[icon]} label={t(icon)} variant={variant} isMirrored onPress={onPress} />
  );
}

import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

const tones = {
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
  swap: { className: 'bg-swap', color: 'on-swap' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  tone?: keyof typeof tones;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { className, color } = tones[tone];
  return (
    <View className={clsx('h-9 w-9 items-center justify-center rounded-xl', className)}>
      <Icon icon={icon} size={18} color={color} />
    </View>
  );
}

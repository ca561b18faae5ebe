import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A badge sits on a photo or in a corner, where larger text would be cut off. */
const MAX_BADGE_FONT_SCALE = 1.4;

const tones = {
  surface: { className: 'bg-surface', color: 'foreground' },
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted' },
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
  swap: { className: 'bg-swap', color: 'on-swap' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  scrim: { className: 'bg-scrim/70', color: 'on-scrim' },
} as const;

export type BadgeTone = keyof typeof tones;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { color } = tones[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        tones[tone].className,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

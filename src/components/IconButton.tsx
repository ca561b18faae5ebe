import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const variants = {
  surface: { className: 'border border-border bg-surface', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'on-primary' },
} as const;

// Every size keeps a touch target of at least 44 pt; `small` draws a smaller circle inside it.
const sizes = {
  small: { className: 'h-8 w-8 rounded-full', iconSize: 17 },
  regular: { className: 'h-11 w-11 rounded-full', iconSize: 21 },
  field: { className: 'h-[52px] w-[52px] rounded-control', iconSize: 21 },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  color?: ColorToken;
  badgeCount?: number;
  isFilled?: boolean;
  isMirrored?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'surface',
  size = 'regular',
  color = variants[variant].color,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? t('labelWithCount', { label, count: badgeCount }) : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center',
          variants[variant].className,
          sizes[size].className,
        )}
      >
        {isBusy ? (
          <Spinner color={color} />
        ) : (
          <Icon {...iconProps} size={sizes[size].iconSize} color={color} />
        )}
      </View>
      <CountBadge count={badgeCount} className="absolute -end-0.5 -top-1" />
    </Pressable>
  );
}

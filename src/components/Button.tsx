import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const variants = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  swap: { className: 'bg-swap', color: 'on-swap' },
  danger: { className: 'bg-danger', color: 'on-danger' },
  plain: { className: 'bg-transparent', color: 'primary-text' },
  inverse: { className: 'bg-on-brand', color: 'brand' },
  inverseOutline: { className: 'border border-on-brand/40', color: 'on-brand' },
} as const;

const sizes = {
  large: { className: 'min-h-[54px] rounded-control px-3', text: 'label', iconSize: 20 },
  small: { className: 'min-h-11 rounded-thumbnail px-2.5', text: 'compact', iconSize: 17 },
} as const;

/** A labelled callback that a component shows as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        variants[variant].className,
        sizes[size].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} size={sizes[size].iconSize} color={color} />}
      <Text
        variant={sizes[size].text}
        weight="bold"
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

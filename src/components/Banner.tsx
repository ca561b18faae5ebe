import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/lib/theme';
import { useHasLargeText } from '@/lib/useHasLargeText';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const tones = {
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
  swap: { className: 'bg-swap-subtle', color: 'swap-text' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted' },
} as const;

interface BannerProps {
  message: string;
  /** A small line above the message. */
  title?: string;
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  action?: ButtonAction;
  /** Draws a strip with square corners, for use directly below a header. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { className, color } = tones[tone];
  const hasLargeText = useHasLargeText();
  const actionColor = tone === 'neutral' ? 'primary-text' : color;
  const actionButton = action && <BannerAction color={actionColor} {...action} />;

  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center gap-3 px-4',
        className,
        !isFullWidth && 'rounded-control',
      )}
    >
      {icon && !hasLargeText && <Icon icon={icon} size={19} color={color} />}
      <View className="flex-1 py-2.5">
        {title ? (
          <Text variant="caption" weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text role={tone === 'danger' ? 'alert' : undefined} weight="semibold">
          {message}
        </Text>
        {actionButton && hasLargeText && <View className="items-start">{actionButton}</View>}
      </View>
      {actionButton && !hasLargeText && <View className="max-w-[40%]">{actionButton}</View>}
    </View>
  );
}

function BannerAction({
  label,
  onPress,
  isBusy,
  color,
}: ButtonAction & { color: ColorToken }): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isBusy}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Text weight="bold" color={color} align="end">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

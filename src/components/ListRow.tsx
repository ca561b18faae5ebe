import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="foreground-muted" isMirrored />,
  isDestructive = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} /> : leading}
      <View className="shrink grow">
        <Text weight="semibold" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="foreground-muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="secondary"
          color="foreground-muted"
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

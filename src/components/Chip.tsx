import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip one option of a choice. Without it, the chip is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Its vertical padding extends the touch target to 44 pt, so rows of chips need no row gap. */
export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className="max-w-full py-[3px] active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="compact"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

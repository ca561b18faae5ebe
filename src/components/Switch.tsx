import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { I18nManager, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';

const THUMB_TRAVEL = 20;
const DURATION_MS = 160;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const activeOffset = I18nManager.isRTL ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? activeOffset : 0, { duration: DURATION_MS }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'w-[50px] flex-row rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-border-strong',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-primary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

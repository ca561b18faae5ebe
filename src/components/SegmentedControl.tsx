import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import type { ChoiceProps } from './option';
import { Text } from './Text';

/** Below this width, in unscaled points, segments take their labels' widths and may wrap. */
const MIN_WIDTH_FOR_EQUAL_SEGMENTS = 375;

/** `label` names the control for screen readers; wrap the control in a `Field` to show one. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualSegments = width / fontScale >= MIN_WIDTH_FOR_EQUAL_SEGMENTS;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surface-muted px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className={clsx('py-1 active:opacity-70', hasEqualSegments ? 'flex-1' : 'grow')}
          >
            <View
              className={clsx(
                'min-h-[38px] grow justify-center rounded-xl',
                hasEqualSegments ? 'px-0.5' : 'px-1.5',
                isSelected ? 'bg-surface-raised' : 'bg-transparent',
              )}
            >
              <Text
                variant="compact"
                weight="semibold"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import type { ChoiceProps } from './option';
import { Text } from './Text';

/**
 * Segments wrap onto a second row when large text does not fit. `label` names the control for
 * screen readers; wrap it in a `Field` to show one.
 */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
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
            className="grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-[38px] justify-center rounded-xl px-1',
                isSelected ? 'bg-surface-raised' : 'bg-transparent',
              )}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                align="center"
                style={{ fontSize: 14 }}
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

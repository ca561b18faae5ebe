import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './option';

/** `label` names the group for screen readers; wrap the group in a `Field` to show one. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-0.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

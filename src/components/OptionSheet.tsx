import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from './ListGroup';
import type { ChoiceProps } from './option';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetState } from './Sheet';

export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & SheetState): ReactElement {
  const selectValue = (selectedValue: Value): void => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './option';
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
    playHaptic('selection');
    onClose();
    onChange(selectedValue);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              icon={option.icon}
              trailing={option.value === value ? <Icon icon={Check} color="primary-text" /> : null}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

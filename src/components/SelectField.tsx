import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { joinDetails } from '@/lib/format';

import { Field, type FieldProps } from './Field';
import { getFieldClasses } from './fieldClasses';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface SelectFieldProps<Value extends string> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value extends string>({
  hint,
  error,
  className,
  placeholder,
  ...choice
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);

  return (
    <Field label={choice.label} hint={hint} error={error} className={className}>
      <Pressable
        role="button"
        aria-label={joinDetails([choice.label, selectedOption?.label])}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={clsx(
          getFieldClasses({ isFocused: isOpen, hasError: Boolean(error) }),
          'pe-3.5 active:opacity-70',
        )}
      >
        <Text
          variant="label"
          weight={selectedOption ? 'semibold' : 'regular'}
          color={selectedOption ? 'foreground' : 'foreground-muted'}
          numberOfLines={1}
          className="flex-1 py-2"
        >
          {selectedOption?.label ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Pressable>
      <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...choice} />
    </Field>
  );
}

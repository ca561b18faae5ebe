import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { TextFieldProps } from './TextField';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Returns the props that connect a text field to react-hook-form. */
export function useFieldBinding<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): Pick<TextFieldProps, 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFieldBinding, type FieldBinding } from './useFieldBinding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps & FieldBinding<Values, Output>): ReactElement {
  const fieldProps = useFieldBinding({ control, name });
  return <TextField {...fieldProps} {...props} />;
}

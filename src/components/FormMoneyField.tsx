import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { useFieldBinding, type FieldBinding } from './useFieldBinding';

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: MoneyFieldProps & FieldBinding<Values, Output>): ReactElement {
  const fieldProps = useFieldBinding({ control, name });
  return <MoneyField {...fieldProps} {...props} />;
}

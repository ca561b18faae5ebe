import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';

import { MIN_PASSWORD_LENGTH, type NewPasswordValues } from './formSchemas';
import { getNextFieldProps } from './inputProps';

interface NewPasswordFieldsProps {
  label: string;
  onSubmit: () => void;
}

/** The `password` and `confirmation` fields of the enclosing `FormProvider`. */
export function NewPasswordFields({ label, onSubmit }: NewPasswordFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<NewPasswordValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={label}
        hint={t('fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        {...getNextFieldProps(() => setFocus('confirmation'))}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('fields.confirmation')}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

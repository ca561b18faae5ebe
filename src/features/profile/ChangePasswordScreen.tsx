import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '@/api/account';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '@/features/auth/formSchemas';
import { getNextFieldProps } from '@/features/auth/inputProps';
import { NewPasswordFields } from '@/features/auth/NewPasswordFields';
import { SubmitButton } from '@/features/auth/SubmitButton';
import { useFormSubmission } from '@/features/auth/useFormSubmission';
import { goBack } from '@/lib/navigation';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const schema = z
    .object({ currentPassword: createCurrentPasswordSchema() })
    .and(createNewPasswordSchema());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', password: '', confirmation: '' },
  });
  const submission = useFormSubmission(form, async ({ currentPassword, password }) => {
    await changePassword({ currentPassword, newPassword: password });
    showToast(t('changePassword.done'), 'success');
    goBack();
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('changePassword.title')} />}
      footer={<SubmitButton label={t('changePassword.submit')} submission={submission} />}
    >
      <Text color="foreground-muted">{t('changePassword.introduction')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('auth:fields.currentPassword')}
        isPassword
        autoComplete="current-password"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormProvider {...form}>
        <NewPasswordFields label={t('auth:fields.newPassword')} onSubmit={submission.submit} />
      </FormProvider>
    </FormScreen>
  );
}

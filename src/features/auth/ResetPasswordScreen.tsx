import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestResetCode, resetPassword } from '@/api/auth';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toastStore';
import { startSession } from '@/features/session/session';

import { AuthScreen } from './AuthScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { createNewPasswordSchema, createResetCodeSchema } from './formSchemas';
import { NewPasswordFields } from './NewPasswordFields';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission } from './useFormSubmission';

export function ResetPasswordScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  // A link can open this route without the address that the code belongs to.
  return email ? <ResetPasswordForm email={email} /> : <ForgotPasswordScreen />;
}

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const schema = z.object({ code: createResetCodeSchema() }).and(createNewPasswordSchema());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '', confirmation: '' },
  });
  const submission = useFormSubmission(form, async ({ code, password }) => {
    await startSession(await resetPassword({ email, code, password }));
    showToast(t('reset.done'), 'success');
  });
  const resend = useMutation({
    mutationFn: () => requestResetCode({ email }),
    onSuccess: () => {
      form.resetField('code');
      showToast(t('reset.resent'), 'success');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <AuthScreen
      title={t('reset.title')}
      subtitle={t('reset.subtitle', { email })}
      footer={<SubmitButton label={t('reset.submit')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        hint={t('fields.codeHint')}
        autoComplete="one-time-code"
        keyboardType="number-pad"
      />
      <FormProvider {...form}>
        <NewPasswordFields label={t('fields.newPassword')} onSubmit={submission.submit} />
      </FormProvider>
      <Button
        label={t('reset.resend')}
        variant="plain"
        size="small"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </AuthScreen>
  );
}

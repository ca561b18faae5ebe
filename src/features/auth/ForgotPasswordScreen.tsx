import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestResetCode } from '@/api/auth';
import { FormTextField } from '@/components/FormTextField';

import { AuthScreen } from './AuthScreen';
import { createEmailSchema } from './formSchemas';
import { emailInputProps } from './inputProps';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission } from './useFormSubmission';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: initialEmail },
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestResetCode({ email });
    router.navigate({ pathname: '/reset-password', params: { email } });
  });

  return (
    <AuthScreen
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle')}
      footer={<SubmitButton label={t('forgot.submit')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
        {...emailInputProps}
      />
    </AuthScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signIn } from '@/api/auth';
import { hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { OperatorContact } from '@/features/legal/OperatorContact';
import { startSession } from '@/features/session/session';
import { useSessionStore } from '@/features/session/sessionStore';

import { AuthScreen } from './AuthScreen';
import { createCurrentPasswordSchema, createEmailSchema } from './formSchemas';
import { emailInputProps, getNextFieldProps } from './inputProps';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission } from './useFormSubmission';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const schema = z.object({ email: createEmailSchema(), password: createCurrentPasswordSchema() });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmission(form, async (credentials) => {
    await startSession(await signIn(credentials));
  });

  function openForgotPassword(): void {
    router.navigate({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footer={<SubmitButton label={t('signIn.submit')} submission={submission} />}
    >
      {isSessionExpired && <Banner icon={Clock} message={t('signIn.sessionExpired')} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...emailInputProps}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('signIn.forgotPassword')}
        variant="plain"
        size="small"
        className="-mx-3 -mt-2 self-end"
        onPress={openForgotPassword}
      />
      {hasErrorCode(submission.error, 'account_suspended') && <OperatorContact />}
      <Button
        label={t('signIn.register')}
        variant="plain"
        size="small"
        className="-mb-3 mt-auto"
        onPress={() => router.replace('/register')}
      />
    </AuthScreen>
  );
}

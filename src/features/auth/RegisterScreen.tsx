import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { registerMember } from '@/api/auth';
import { FormTextField } from '@/components/FormTextField';
import { startSession } from '@/features/session/session';
import { getLanguage } from '@/lib/i18n';

import { AuthScreen } from './AuthScreen';
import { ConsentNotice } from './ConsentNotice';
import { createDisplayNameSchema, createEmailSchema, createNewPasswordSchema } from './formSchemas';
import { emailInputProps, getNextFieldProps } from './inputProps';
import { NewPasswordFields } from './NewPasswordFields';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission } from './useFormSubmission';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const schema = z
    .object({ displayName: createDisplayNameSchema(), email: createEmailSchema() })
    .and(createNewPasswordSchema());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: '', password: '', confirmation: '' },
  });
  const submission = useFormSubmission(form, async ({ displayName, email, password }) => {
    const language = getLanguage();
    await startSession(await registerMember({ displayName, email, password, language }));
  });

  return (
    <AuthScreen
      title={t('register.title')}
      subtitle={t('register.subtitle')}
      footer={<SubmitButton label={t('register.submit')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...emailInputProps}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormProvider {...form}>
        <NewPasswordFields label={t('fields.password')} onSubmit={submission.submit} />
      </FormProvider>
      <ConsentNotice />
    </AuthScreen>
  );
}

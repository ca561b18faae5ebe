import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updateAccount } from '@/api/account';
import { Field } from '@/components/Field';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/toastStore';
import { createDisplayNameSchema } from '@/features/auth/formSchemas';
import { SubmitButton } from '@/features/auth/SubmitButton';
import { useFormSubmission } from '@/features/auth/useFormSubmission';
import { setAccount } from '@/features/session/sessionStore';
import { useAccount } from '@/features/session/useAccount';
import { goBack } from '@/lib/navigation';

import { AvatarEditor } from './AvatarEditor';
import { UnsavedNameGuard } from './UnsavedNameGuard';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { displayName, email } = useAccount();
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: createDisplayNameSchema() })),
    defaultValues: { displayName },
  });
  const submission = useFormSubmission(form, async (changes) => {
    setAccount(await updateAccount(changes));
    form.reset(changes);
    showToast(t('edit.saved'), 'success');
    goBack();
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('edit.title')} />}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}
    >
      <AvatarEditor />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth:fields.displayName')}
        hint={t('edit.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <Field label={t('auth:fields.email')} hint={t('edit.emailHint')}>
        <ListGroup>
          <ListRow icon={Mail} title={email} />
        </ListGroup>
      </Field>
      <UnsavedNameGuard isActive={form.formState.isDirty && !submission.isPending} />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';

import type { FormSubmission } from './useFormSubmission';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
}

/** A form's main action with its last failure above it, where the keyboard covers neither. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactElement {
  const { submit, isPending, error } = submission;
  const canRetry = error instanceof ApiError && error.isTransient;
  return (
    <>
      <ErrorBanner error={error} onRetry={canRetry ? submit : undefined} />
      <Button label={label} isBusy={isPending} onPress={submit} />
    </>
  );
}

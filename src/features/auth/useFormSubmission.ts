import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { applyFieldErrors } from '@/api/errors';

export interface FormSubmission {
  submit: () => void;
  isPending: boolean;
  /** The failure of the last submission, unless it is shown on a field. */
  error: unknown;
}

/** Validates `form`, passes its values to `sendValues`, and shows the server's field errors. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
): FormSubmission {
  const [error, setError] = useState<unknown>(null);
  const isPending = form.formState.isSubmitting;

  const submitValidValues = form.handleSubmit(async (values) => {
    try {
      await sendValues(values);
    } catch (failure) {
      const fieldNames = Object.keys(values) as Path<Values>[];
      if (applyFieldErrors(failure, form.setError, fieldNames)) return;
      // On a small phone, the keyboard and the error banner together would cover every field.
      Keyboard.dismiss();
      setError(failure);
    }
  });

  function submit(): void {
    // The keyboard's return key stays active while the button is busy.
    if (isPending) return;
    setError(null);
    void submitValidValues();
  }

  return { submit, isPending, error };
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { applyFieldErrors } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toastStore';
import { countCodePoints } from '@/lib/text';

import { useLeaveReview } from './queries';
import { RatingInput } from './RatingInput';

const MAX_REVIEW_LENGTH = 500;

interface ReviewFormProps {
  dealId: string;
  initialRating: number;
  onSent: () => void;
}

export function ReviewForm({ dealId, initialRating, onSent }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('reviews');
  const sending = useLeaveReview(dealId);
  const schema = z.object({
    rating: z.number(),
    text: z
      .string()
      .trim()
      .refine(
        (text) => countCodePoints(text) <= MAX_REVIEW_LENGTH,
        t('review.tooLong', { maxLength: MAX_REVIEW_LENGTH }),
      ),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { rating: initialRating, text: '' },
  });
  const { field: ratingField } = useController({ control, name: 'rating' });

  const submit = handleSubmit((review) =>
    sending.mutate(review, {
      onSuccess: () => {
        showToast(t('review.sent'), 'success');
        onSent();
      },
      onError: (error) => applyFieldErrors(error, setError, ['text']),
    }),
  );

  return (
    <>
      <RatingInput value={ratingField.value} onChange={ratingField.onChange} />
      <FormTextField
        control={control}
        name="text"
        label={t('review.text')}
        placeholder={t('review.placeholder')}
        multiline
      />
      <ErrorBanner error={sending.error} />
      <Button label={t('review.send')} isBusy={sending.isPending} onPress={() => void submit()} />
    </>
  );
}

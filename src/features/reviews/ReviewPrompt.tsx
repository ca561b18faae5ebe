import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Deal } from '@/api/deals';
import { applyFieldErrors } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toastStore';
import { countCodePoints } from '@/lib/text';

import { PromptPanel } from './PromptPanel';
import { useLeaveReview } from './queries';
import { RatingInput } from './RatingInput';

const MAX_REVIEW_LENGTH = 500;

interface ReviewPromptProps {
  deal: Deal;
  /** The other member's name. */
  name: string;
}

/** Pressing a star opens the review sheet with that rating. Closing it keeps the typed text. */
export function ReviewPrompt({ deal, name }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [isOpen, setIsOpen] = useState(false);
  const sending = useLeaveReview(deal.id);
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
    defaultValues: { rating: 0, text: '' },
  });
  const { field: ratingField } = useController({ control, name: 'rating' });

  const title = t('review.title', { name });

  const openSheet = (rating: number): void => {
    ratingField.onChange(rating);
    setIsOpen(true);
  };
  const submitForm = handleSubmit((review) =>
    sending.mutate(review, {
      onSuccess: () => {
        showToast(t('review.sent'), 'success');
        setIsOpen(false);
      },
      onError: (error) => applyFieldErrors(error, setError, ['text']),
    }),
  );

  return (
    <>
      {deal.ownRating === null && (
        <PromptPanel title={title}>
          <RatingInput value={0} onChange={openSheet} />
        </PromptPanel>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        description={t('review.description')}
      >
        <RatingInput value={ratingField.value} onChange={ratingField.onChange} />
        <FormTextField
          control={control}
          name="text"
          label={t('review.text')}
          placeholder={t('review.placeholder')}
          multiline
        />
        <ErrorBanner error={sending.error} />
        <Button
          label={t('review.send')}
          isBusy={sending.isPending}
          onPress={() => void submitForm()}
        />
      </Sheet>
    </>
  );
}

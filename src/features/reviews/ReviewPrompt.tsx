import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@/api/deals';
import { Sheet } from '@/components/Sheet';

import { PromptPanel } from './PromptPanel';
import { RatingInput } from './RatingInput';
import { ReviewForm } from './ReviewForm';

interface ReviewPromptProps {
  deal: Deal;
  /** The other member's name. */
  name: string;
}

/** Pressing a star opens the review sheet with that rating. */
export function ReviewPrompt({ deal, name }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [sheet, setSheet] = useState({ isOpen: false, rating: 0 });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });
  const title = t('review.title', { name });

  return (
    <>
      {deal.ownRating === null && (
        <PromptPanel title={title}>
          <RatingInput value={0} onChange={(rating) => setSheet({ isOpen: true, rating })} />
        </PromptPanel>
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={title}
        description={t('review.description')}
      >
        <ReviewForm dealId={deal.id} initialRating={sheet.rating} onSent={closeSheet} />
      </Sheet>
    </>
  );
}

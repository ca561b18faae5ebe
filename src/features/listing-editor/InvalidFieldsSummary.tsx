import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/format';

import type { ListingForm } from './useListingForm';

/** Names the invalid fields that cannot take the focus, and so may be off screen. */
export function InvalidFieldsSummary({ form }: { form: ListingForm }): ReactElement | null {
  const { t } = useTranslation('editor');
  const { errors } = useFormState({ control: form.control });
  const fields = joinDetails([
    errors.photos && t('photos.label'),
    errors.category && t('category.label'),
    errors.condition && t('condition'),
  ]);
  if (fields === '') return null;

  return (
    <Text variant="secondary" weight="semibold" color="danger" align="center">
      {t('invalidFields', { fields })}
    </Text>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ListingFormValues } from './formValues';
import { createListingSchema, type ListingFields } from './listingSchema';

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingFields>;

export function useListingForm(defaultValues: ListingFormValues): ListingForm {
  const { t } = useTranslation(['editor', 'common']);
  return useForm({ defaultValues, resolver: zodResolver(createListingSchema(t)) });
}

import type { ReactElement, ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { FormMoneyField } from '@/components/FormMoneyField';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useMemberListings } from '@/features/members/queries';
import { useAccount } from '@/features/session/useAccount';

import { getOtherRole } from '../offerSides';
import { ItemPicker, ItemPickerSkeleton } from './ItemPicker';
import { NothingToOffer } from './NothingToOffer';
import type { PickerItem } from './offerContext';
import {
  MAX_OFFERED_LISTINGS,
  type OfferFormOutput,
  type OfferFormValues,
} from './offerFormSchema';

interface SwapFieldsProps {
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
  currency: string;
  buyerId: string;
  initialItems: PickerItem[];
  /** Shown only when there are listings to choose from. */
  submitButton: ReactNode;
  onPostItem: () => void;
}

export function SwapFields({
  control,
  currency,
  buyerId,
  initialItems,
  submitButton,
  onPostItem,
}: SwapFieldsProps): ReactElement {
  const { t } = useTranslation('offers');
  const role = useAccount().id === buyerId ? 'buyer' : 'seller';
  const query = useMemberListings(buyerId);
  const { field: itemsField, fieldState } = useController({ control, name: 'listingIds' });
  const { field: payerField } = useController({ control, name: 'cashPayer' });

  // The prefilled items come first, so that they are visible whichever page they are on.
  const orderItems = (listings: PickerItem[]): PickerItem[] => [
    ...initialItems,
    ...listings.filter((listing) => !initialItems.some((item) => item.id === listing.id)),
  ];

  return (
    <QueryState
      query={query}
      skeleton={<ItemPickerSkeleton />}
      isEmpty={(listings) => orderItems(listings).length === 0}
      empty={<NothingToOffer role={role} onPostItem={onPostItem} />}
    >
      {(listings) => (
        <>
          <Field
            label={t(`sheet.items.${role}`, {
              selectedCount: itemsField.value.length,
              maxCount: MAX_OFFERED_LISTINGS,
            })}
            error={fieldState.error?.message}
          >
            <ItemPicker
              items={orderItems(listings)}
              selectedIds={itemsField.value}
              onChange={itemsField.onChange}
              onEndReached={() => {
                if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
              }}
            />
          </Field>
          <Field label={t('sheet.cash.label')}>
            <SegmentedControl
              label={t('sheet.cash.label')}
              options={[
                { value: 'none', label: t('sheet.cash.none') },
                { value: role, label: t('sheet.cash.viewerPays') },
                { value: getOtherRole(role), label: t('sheet.cash.otherPays') },
              ]}
              value={payerField.value}
              onChange={payerField.onChange}
            />
          </Field>
          {payerField.value !== 'none' && (
            <FormMoneyField
              control={control}
              name="cash"
              label={t(payerField.value === role ? 'sheet.cash.paid' : 'sheet.cash.received')}
              currency={currency}
            />
          )}
          {submitButton}
        </>
      )}
    </QueryState>
  );
}

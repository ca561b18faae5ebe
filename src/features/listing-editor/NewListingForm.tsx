import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createListing, type Listing, type NewListing, updateListing } from '@/api/listings';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import { isEditable } from '@/features/listings/owner-actions/nextStatuses';
import { useRequestPushPermission } from '@/features/notifications/useRequestPushPermission';
import type { Coordinates } from '@/services/coordinates';
import { useServices } from '@/services/ServicesContext';

import { clearDraft, saveDraft, useDraftStore } from './draftStore';
import { createEmptyValues } from './formValues';
import { ListingEditor } from './ListingEditor';
import { deletePhotoFiles } from './photoFiles';
import { useHasDraft } from './useHasDraft';
import { useListingForm } from './useListingForm';

interface NewListingFormProps {
  home: Coordinates;
  currency: string;
  /** The draft has been deleted, and the parent should mount an empty form. */
  onDiscard: () => void;
}

/** Starts from the stored draft, and stores every change as the draft. */
export function NewListingForm({ home, currency, onDiscard }: NewListingFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const { photoStore } = useServices();
  const [restoredDraft] = useState(useDraftStore.getState().draft);
  const [initialValues] = useState(() => restoredDraft ?? createEmptyValues(home, currency));
  const form = useListingForm(initialValues);
  const hasDraft = useHasDraft();
  const requestPushPermission = useRequestPushPermission();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form],
  );

  function deleteDraft(): void {
    deletePhotoFiles(photoStore, form.getValues('photos'));
    clearDraft();
  }

  async function publishListing(body: NewListing): Promise<Listing> {
    const { listing, isNew } = await createListing(body);
    if (!isNew && !isEditable(listing.status)) {
      // The listing of an earlier attempt has been closed since, so the draft becomes a new one.
      const clientId = randomUUID();
      form.setValue('clientId', clientId);
      return publishListing({ ...body, clientId });
    }
    // An earlier attempt was stored although its response was lost; the form may have changed since.
    const savedListing = isNew ? listing : await updateListing(listing.id, body);
    deleteDraft();
    return savedListing;
  }

  function openListing(listing: Listing): void {
    showToast(t('create.done'), 'success');
    router.replace(`/listings/${listing.id}`);
    requestPushPermission();
  }

  function discardDraft(): void {
    deleteDraft();
    onDiscard();
  }

  const savedLabel = (
    <Text
      variant="secondary"
      color="foreground-muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {t('draft.saved')}
    </Text>
  );
  const restoredNotice = (
    <Banner
      icon={FilePen}
      message={t('draft.restored')}
      action={{ label: t('draft.startOver'), onPress: () => setIsConfirmingDiscard(true) }}
    />
  );

  return (
    <>
      <ListingEditor
        form={form}
        header={
          <ScreenHeader
            title={t('create.title')}
            backIcon="close"
            trailing={hasDraft && savedLabel}
          />
        }
        notice={restoredDraft && restoredNotice}
        submitLabel={t('create.submit')}
        offlineMessage={t('create.offline')}
        sendListing={publishListing}
        onSaved={openListing}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discard')}
        onConfirm={discardDraft}
        isDestructive
      />
    </>
  );
}

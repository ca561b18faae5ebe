import { usePreventRemove } from 'expo-router/react-navigation';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Listing, updateListing } from '@/api/listings';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/toastStore';
import { goBack } from '@/lib/navigation';
import { useServices } from '@/services/ServicesContext';

import { createValuesFromListing } from './formValues';
import { ListingEditor } from './ListingEditor';
import { deletePhotoFiles } from './photoFiles';
import { useListingForm } from './useListingForm';

/** Edits are not stored as a draft, so leaving with unsaved changes asks first. */
export function EditListingForm({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('editor');
  const { photoStore } = useServices();
  const [initialValues] = useState(() => createValuesFromListing(listing));
  const form = useListingForm(initialValues);
  const { isDirty } = useFormState({ control: form.control });
  const [stage, setStage] = useState<'editing' | 'confirmingExit' | 'exiting'>('editing');

  usePreventRemove(isDirty && stage !== 'exiting', () => setStage('confirmingExit'));

  // The form opens on the cached listing, which an edit on another device may have outdated.
  const refreshValues = useEffectEvent(() => {
    if (!isDirty) form.reset(createValuesFromListing(listing));
  });
  useEffect(() => refreshValues(), [listing.updatedAt]);

  // Navigation waits for the render that has lifted the guard.
  useEffect(() => {
    if (stage === 'exiting') goBack();
  }, [stage]);

  useEffect(() => () => deletePhotoFiles(photoStore, form.getValues('photos')), [form, photoStore]);

  function handleSaved(): void {
    showToast(t('edit.done'), 'success');
    setStage('exiting');
  }

  return (
    <>
      <ListingEditor
        form={form}
        header={<ScreenHeader title={t('edit.title')} backIcon="close" />}
        notice={
          listing.status === 'reserved' && (
            <Banner tone="swap" icon={Info} message={t('edit.reserved')} />
          )
        }
        submitLabel={t('edit.submit')}
        offlineMessage={t('edit.offline')}
        sendListing={(body) => updateListing(listing.id, body)}
        onSaved={handleSaved}
      />
      <ConfirmSheet
        isOpen={stage === 'confirmingExit'}
        onClose={() => setStage('editing')}
        title={t('edit.discardTitle')}
        message={t('edit.discardMessage')}
        confirmLabel={t('edit.discard')}
        onConfirm={() => setStage('exiting')}
        isDestructive
      />
    </>
  );
}

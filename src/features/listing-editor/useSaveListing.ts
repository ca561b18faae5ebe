import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError, applyFieldErrors } from '@/api/errors';
import type { Listing, NewListing } from '@/api/listings';
import { showToast } from '@/components/toastStore';
import { applySavedListing } from '@/features/listings/cacheUpdates';
import { playHaptic } from '@/lib/haptics';

import type { ListingFields } from './listingSchema';
import type { ListingForm } from './useListingForm';
import { PhotoUploadError, type PhotoUploads } from './usePhotoUploads';

const TEXT_FIELDS = ['title', 'wants', 'description'] as const;

interface SaveOptions {
  form: ListingForm;
  uploads: PhotoUploads;
  sendListing: (body: NewListing) => Promise<Listing>;
  /** Not called if the screen has closed in the meantime. */
  onSaved: (listing: Listing) => void;
}

export interface ListingSave {
  submitForm: () => void;
  isSaving: boolean;
  /** A failure that no field shows. */
  error: Error | null;
}

function hasExpiredUpload(error: unknown): boolean {
  return error instanceof ApiError && error.fieldErrors.photoUrls === 'upload_not_found';
}

/** Validates the form, waits for its uploads, and sends it. */
export function useSaveListing({ form, uploads, sendListing, onSaved }: SaveOptions): ListingSave {
  const { t } = useTranslation('editor');
  const queryClient = useQueryClient();

  async function sendWithPhotos(fields: ListingFields): Promise<Listing> {
    return sendListing({ ...fields, photoUrls: await uploads.finishUploads() });
  }

  const mutation = useMutation({
    mutationFn: (fields: ListingFields) =>
      sendWithPhotos(fields).catch((error: unknown) => {
        // The server deletes an upload that stays unused for 7 days; a draft can be older.
        if (!hasExpiredUpload(error)) throw error;
        uploads.forgetUploads();
        return sendWithPhotos(fields);
      }),
    onSuccess: (listing) => applySavedListing(queryClient, listing),
  });

  function handleSuccess(listing: Listing): void {
    playHaptic('success');
    onSaved(listing);
  }

  function handleError(error: Error): void {
    playHaptic('error');
    if (error instanceof PhotoUploadError) {
      showToast(t('photos.unfinished'), 'error');
      mutation.reset();
    } else if (applyFieldErrors(error, form.setError, TEXT_FIELDS)) {
      mutation.reset();
    }
  }

  function handleValidForm(fields: ListingFields): void {
    Keyboard.dismiss();
    mutation.mutate(fields, { onSuccess: handleSuccess, onError: handleError });
  }

  return {
    submitForm: () => void form.handleSubmit(handleValidForm, () => playHaptic('error'))(),
    isSaving: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}

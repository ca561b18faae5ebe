import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Listing, NewListing } from '@/api/listings';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/useIsOnline';

import { DetailFields } from './DetailFields';
import { InvalidFieldsSummary } from './InvalidFieldsSummary';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';
import type { ListingForm } from './useListingForm';
import { usePhotoUploads } from './usePhotoUploads';
import { useSaveListing } from './useSaveListing';

interface ListingEditorProps {
  form: ListingForm;
  header: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  submitLabel: string;
  /** Says why the button is disabled without a network. */
  offlineMessage: string;
  sendListing: (body: NewListing) => Promise<Listing>;
  onSaved: (listing: Listing) => void;
}

/** The form that creating and editing a listing share. */
export function ListingEditor({
  form,
  header,
  notice,
  submitLabel,
  offlineMessage,
  sendListing,
  onSaved,
}: ListingEditorProps): ReactElement {
  const isOnline = useIsOnline();
  const uploads = usePhotoUploads(form);
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const { submitForm, isSaving, error } = useSaveListing({ form, uploads, sendListing, onSaved });

  const footer = (
    <>
      {isOnline ? (
        <ErrorBanner error={error} />
      ) : (
        <Text variant="secondary" color="foreground-muted" align="center">
          {offlineMessage}
        </Text>
      )}
      <InvalidFieldsSummary form={form} />
      <Button
        label={submitLabel}
        onPress={submitForm}
        isBusy={isSaving}
        isDisabled={!isOnline || pendingPhotoCount > 0}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {/* An edit made while the request is running would not be saved. */}
      <View className="gap-3.5" pointerEvents={isSaving ? 'none' : 'auto'}>
        {notice}
        <PhotosField
          form={form}
          uploads={uploads}
          pendingCount={pendingPhotoCount}
          onPendingCountChange={setPendingPhotoCount}
        />
        <DetailFields form={form} />
        <LocationField form={form} />
      </View>
    </FormScreen>
  );
}

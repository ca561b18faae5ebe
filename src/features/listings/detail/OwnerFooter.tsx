import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenFooter } from '@/components/ScreenFooter';
import { goBack } from '@/lib/navigation';

import { isEditable } from '../owner-actions/nextStatuses';
import { OwnerActionSheets } from '../owner-actions/OwnerActionSheets';
import { StatusButtons } from '../owner-actions/StatusButtons';
import { useOwnerActions, type OwnerAction } from '../owner-actions/useOwnerActions';
import { useListingContacts } from '../queries';

interface OwnerFooterProps {
  listing: ListingSummary;
}

export function OwnerFooter({ listing }: OwnerFooterProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const actions = useOwnerActions();
  const conversationCount = useListingContacts(listing.id).data?.length;
  const startAction = (action: OwnerAction): void =>
    actions.startAction(action, { ...listing, conversationCount });

  return (
    <ScreenFooter>
      <StatusButtons status={listing.status} onSelect={startAction} />
      {isEditable(listing.status) ? (
        <View className="flex-row items-center gap-2">
          <Button
            label={t('edit')}
            icon={Pencil}
            onPress={() => router.push(`/listings/${listing.id}/edit`)}
            className="flex-1"
          />
          <IconButton
            icon={Trash}
            label={t('delete')}
            size="field"
            color="danger"
            onPress={() => startAction('delete')}
          />
        </View>
      ) : (
        <Button
          label={t('delete')}
          icon={Trash}
          variant="secondary"
          onPress={() => startAction('delete')}
        />
      )}
      <OwnerActionSheets actions={actions} onDeleted={goBack} />
    </ScreenFooter>
  );
}

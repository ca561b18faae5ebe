import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Spinner } from '@/components/Spinner';

import { useListing, useListingContacts } from '../queries';
import type { StatusChange } from './mutations';

interface StatusFormProps {
  listingId: string;
  status: 'reserved' | 'completed';
  onConfirm: (change: StatusChange) => void;
  onCancel: () => void;
}

/** Confirms a status, and lets the owner name one of the members who chatted about the listing. */
export function StatusForm({
  listingId,
  status,
  onConfirm,
  onCancel,
}: StatusFormProps): ReactElement {
  const { t } = useTranslation(['listings', 'common']);
  const contactsQuery = useListingContacts(listingId);
  const reservedForId = useListing(listingId).data?.counterpartyId;
  const [chosenId, setChosenId] = useState<string | null>();
  const counterpartyId = chosenId === undefined ? reservedForId : chosenId;
  const members = contactsQuery.data?.map((contact) => contact.member) ?? [];
  const question = t(`statusSheet.${status}.question`);

  return (
    <>
      {contactsQuery.isLoading && <Spinner />}
      <ErrorBanner error={contactsQuery.error} onRetry={() => void contactsQuery.refetch()} />
      {members.length > 0 && (
        <View role="radiogroup" aria-label={question}>
          <ListGroup title={question}>
            {members.map((member) => (
              <RadioRow
                key={member.id}
                title={member.displayName}
                leading={<Avatar name={member.displayName} url={member.avatarUrl} size={36} />}
                isSelected={member.id === counterpartyId}
                onSelect={() => setChosenId(member.id)}
              />
            ))}
            <RadioRow
              title={t('statusSheet.someoneElse')}
              leading={<IconTile icon={User} tone="neutral" />}
              isSelected={!counterpartyId}
              onSelect={() => setChosenId(null)}
            />
          </ListGroup>
        </View>
      )}
      <View className="gap-2.5 pt-1">
        <Button
          label={t(`statusSheet.${status}.confirm`)}
          onPress={() => onConfirm({ listingId, status, counterpartyId })}
        />
        <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </>
  );
}

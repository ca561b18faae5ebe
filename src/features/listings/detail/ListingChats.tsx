import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { useListingContacts } from '../queries';

interface ListingChatsProps {
  listingId: string;
}

/** Links the owner to each conversation about the listing. Hidden without conversations. */
export function ListingChats({ listingId }: ListingChatsProps): ReactElement | null {
  const { t } = useTranslation('listings');
  const router = useRouter();
  const { data: contacts = [] } = useListingContacts(listingId);
  if (contacts.length === 0) return null;

  return (
    <ListGroup title={t('detail.chats')}>
      {contacts.map(({ member, conversationId }) => (
        <ListRow
          key={conversationId}
          title={member.displayName}
          leading={<Avatar name={member.displayName} url={member.avatarUrl} size={36} />}
          onPress={() => router.navigate(`/conversations/${conversationId}`)}
        />
      ))}
    </ListGroup>
  );
}

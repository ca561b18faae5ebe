import type { ReactElement } from 'react';

import type { ListingSummary } from '@/api/listings';
import { ScreenFooter } from '@/components/ScreenFooter';

import { StatusButtons } from '../owner-actions/StatusButtons';
import type { OwnerActions } from '../owner-actions/useOwnerActions';
import { useListingContacts } from '../queries';

interface OwnerFooterProps {
  listing: ListingSummary;
  onAction: OwnerActions['startAction'];
}

export function OwnerFooter({ listing, onAction }: OwnerFooterProps): ReactElement {
  const conversationCount = useListingContacts(listing.id).data?.length;
  return (
    <ScreenFooter>
      <StatusButtons
        status={listing.status}
        size="large"
        onSelect={(status) => onAction(status, { ...listing, conversationCount })}
      />
    </ScreenFooter>
  );
}

import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/ScreenFooter';
import { useOpenConversation } from '@/features/chat/useOpenConversation';
import { MakeOfferButton } from '@/features/offers/MakeOfferButton';

/** On a narrower screen both buttons fit in one row only without the icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface BuyerFooterProps {
  listing: ListingSummary;
}

export function BuyerFooter({ listing }: BuyerFooterProps): ReactElement {
  const { t } = useTranslation('listings');
  const openConversation = useOpenConversation();
  const { width } = useWindowDimensions();
  const isActive = listing.status === 'active';

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2.5">
        {isActive && <MakeOfferButton listingId={listing.id} className="grow" />}
        <Button
          label={t(isActive ? 'detail.chat' : 'detail.openChat')}
          icon={width >= MIN_WIDTH_FOR_ICON ? MessageCircle : undefined}
          isBusy={openConversation.isPending}
          onPress={() => openConversation.mutate(listing.id)}
          className="grow"
        />
      </View>
    </ScreenFooter>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { Text } from '@/components/Text';
import { formatListingPrice } from '@/features/listings/formatListingPrice';
import { ConversationOfferButton } from '@/features/offers/ConversationOfferButton';

import { ListingThumbnail } from '../ListingThumbnail';

interface ListingStripProps {
  conversation: Conversation;
}

export function ListingStrip({ conversation }: ListingStripProps): ReactElement {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const { listing } = conversation;

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2.5 pt-1">
      <Pressable
        role="button"
        accessibilityHint={t('actions.viewListing')}
        onPress={() => router.navigate(`/listings/${listing.id}`)}
        className="flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <ListingThumbnail photo={listing.photo} className="h-11 w-11" />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text weight="bold" numberOfLines={1}>
            {formatListingPrice(listing)}
          </Text>
        </View>
      </Pressable>
      <ConversationOfferButton conversation={conversation} />
    </View>
  );
}

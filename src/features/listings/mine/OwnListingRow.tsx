import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OwnListing } from '@/api/listings';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { formatListingPrice } from '../formatListingPrice';
import { StatusButtons } from '../owner-actions/StatusButtons';
import type { OwnerActions } from '../owner-actions/useOwnerActions';
import { useOpenListing } from '../useOpenListing';

interface OwnListingRowProps {
  listing: OwnListing;
  onAction: OwnerActions['startAction'];
}

export const OwnListingRow = memo(function OwnListingRow({
  listing,
  onAction,
}: OwnListingRowProps): ReactElement {
  const { t } = useTranslation('listings');
  const openListing = useOpenListing();
  const { title, photo, status, conversationCount: count } = listing;

  return (
    <Card className="mb-3 gap-3 p-3">
      <View className="flex-row items-start">
        <Pressable
          role="button"
          onPress={() => openListing(listing)}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <Photo
            url={photo?.thumbnailUrl}
            placeholder={photo?.placeholder}
            className="h-[68px] w-[68px] rounded-thumbnail"
          />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text weight="bold">{formatListingPrice(listing)}</Text>
            <Text variant="secondary" color="foreground-muted">
              {joinDetails([
                count === 0 ? t('mine.noChats') : t('mine.chatCount', { count }),
                formatRelativeTime(listing.createdAt),
              ])}
            </Text>
          </View>
        </Pressable>
        {status !== 'archived' && (
          <View className="-me-2 -mt-2">
            <IconButton
              icon={Ellipsis}
              label={t('mine.more', { title })}
              variant="plain"
              color="foreground-muted"
              onPress={() => onAction('menu', listing)}
            />
          </View>
        )}
      </View>
      <StatusButtons
        status={status}
        size="small"
        onSelect={(nextStatus) => onAction(nextStatus, listing)}
      />
    </Card>
  );
});

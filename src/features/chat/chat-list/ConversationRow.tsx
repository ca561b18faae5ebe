import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatListTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { ListingThumbnail } from '../ListingThumbnail';
import { getMemberName } from '../memberName';
import { useConversationPreview } from './useConversationPreview';

interface ConversationRowProps {
  conversation: Conversation;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const preview = useConversationPreview(conversation);

  const { id, listing, lastMessage, otherMember, unreadCount } = conversation;
  const name = getMemberName(otherMember);
  const time = lastMessage && formatListTime(lastMessage.sentAt);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('list.unread', { count: unreadCount });

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([name, listing.title, unreadLabel, preview.text, time])}
      onPress={() => router.navigate(`/conversations/${id}`)}
      className="flex-row items-center gap-3 p-3.5 active:bg-surface-muted"
    >
      <ListingThumbnail photo={listing.photo} className="h-[60px] w-[60px]" />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text
            variant="secondary"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primary-text' : 'foreground-muted'}
          >
            {time}
          </Text>
        </View>
        <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
          {listing.title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            weight={isUnread ? 'bold' : 'regular'}
            color={preview.color}
            numberOfLines={1}
            className="flex-1"
          >
            {preview.text}
          </Text>
          {preview.isQueued && <Icon icon={Clock} size={15} color="foreground-muted" />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
});

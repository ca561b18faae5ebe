import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';

import { MessageRow } from '../message/MessageRow';
import { type ChatMessage, isOutboxMessage } from '../messageContent';
import { countReceivedAfter, type TimelineItem } from '../timeline';
import type { MessageHistory } from './useMessageHistory';

/** Within this distance of the latest message, the list follows new messages. */
const FOLLOW_DISTANCE = 160;

interface MessageListProps {
  ref: RefObject<FlatList<TimelineItem> | null>;
  conversation: Conversation;
  timeline: TimelineItem[];
  history: MessageHistory;
  firstUnreadId: string | undefined;
  onOpenMenu: (message: ChatMessage) => void;
}

/**
 * The list is inverted, so neither an older page nor the keyboard moves the visible messages.
 * FlashList 2.0 has no inverted mode.
 */
export function MessageList({
  ref,
  conversation,
  timeline,
  history,
  firstUnreadId,
  onOpenMenu,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const items = useMemo(() => [...timeline].reverse(), [timeline]);

  // The key of the latest message when the member scrolled away from it, or null while following.
  const [lastSeenKey, setLastSeenKey] = useState<string | null>(null);
  const handleScroll = (offset: number): void =>
    setLastSeenKey(offset < FOLLOW_DISTANCE ? null : (lastSeenKey ?? items[0]?.key ?? null));

  return (
    <View className="flex-1">
      {history.error && (
        <View className="px-4 py-2">
          <ErrorBanner error={history.error} onRetry={history.retry} />
        </View>
      )}
      <FlatList
        ref={ref}
        testID="message-list"
        inverted
        data={items}
        renderItem={({ item }) => (
          <MessageRow
            message={item.message}
            status={item.status}
            isFirstOfDay={item.isFirstOfDay}
            isFirstUnread={!isOutboxMessage(item.message) && item.message.id === firstUnreadId}
            otherMember={conversation.otherMember}
            onOpenMenu={onOpenMenu}
          />
        )}
        initialNumToRender={15}
        // Android detaches off-screen rows by default, which is unreliable under a transform.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        onEndReached={history.error ? undefined : history.loadOlder}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 8 }}
        ListFooterComponent={<View className="py-2">{history.isLoading && <Spinner />}</View>}
      />
      {lastSeenKey !== null && (
        <View className="absolute bottom-3 end-3">
          <IconButton
            icon={ChevronDown}
            label={t('history.latest')}
            badgeCount={countReceivedAfter(timeline, lastSeenKey)}
            onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';

import { getMemberName } from '../memberName';
import { MessageRow } from '../message/MessageRow';
import type { ChatMessage } from '../messageContent';
import type { TimelineItem } from '../timeline';
import type { MessageHistory } from './useMessageHistory';

/** Within this distance of the latest message, the list follows new messages. */
const FOLLOW_DISTANCE = 160;

interface MessageListProps {
  ref: RefObject<FlatList<TimelineItem> | null>;
  conversation: Conversation;
  timeline: TimelineItem[];
  history: MessageHistory;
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
  onOpenMenu,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const [isFollowing, setIsFollowing] = useState(true);
  const items = useMemo(() => [...timeline].reverse(), [timeline]);
  const otherMemberName = getMemberName(conversation.otherMember);

  return (
    <View className="flex-1">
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
            otherMemberName={otherMemberName}
            onOpenMenu={onOpenMenu}
          />
        )}
        initialNumToRender={15}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)
        }
        onEndReached={history.error ? undefined : history.loadOlder}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 8 }}
        ListFooterComponent={<View className="py-2">{history.isLoading && <Spinner />}</View>}
      />
      {history.error && (
        <View className="absolute inset-x-4 top-2">
          <ErrorBanner error={history.error} onRetry={history.retry} />
        </View>
      )}
      {!isFollowing && (
        <View className="absolute bottom-3 end-3">
          <IconButton
            icon={ChevronDown}
            label={t('history.latest')}
            onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

import { type ReactElement, useCallback, useRef, useState } from 'react';
import { type FlatList, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '@/api/conversations';
import { OfflineBar } from '@/components/OfflineBar';
import { FOOTER_PADDING, ScreenFooter } from '@/components/ScreenFooter';
import { useRequestPushPermission } from '@/features/notifications/useRequestPushPermission';
import { DealPrompt } from '@/features/reviews/DealPrompt';
import { playHaptic } from '@/lib/haptics';

import type { ChatMessage } from '../messageContent';
import { enqueueMessage, type OutboxContent } from '../outbox/outboxStore';
import type { TimelineItem } from '../timeline';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { ConversationIntro } from './ConversationIntro';
import { ListingStatusBanner } from './ListingStatusBanner';
import { ListingStrip } from './ListingStrip';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { useFirstUnreadId } from './useFirstUnreadId';
import { useMessageHistory } from './useMessageHistory';
import { useReadReceipts } from './useReadReceipts';
import { useTimeline } from './useTimeline';

/** Below this height, at normal text size, the keyboard and the listing leave no room for messages. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface ConversationViewProps {
  conversation: Conversation;
}

export function ConversationView({ conversation }: ConversationViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const history = useMessageHistory(conversation);
  const timeline = useTimeline(conversation, history.messages);
  const requestPushPermission = useRequestPushPermission();
  const firstUnreadId = useFirstUnreadId(conversation, history.messages);
  useReadReceipts(conversation.id, history.isLoaded ? history.messages : []);

  // Hidden parts stay mounted, because the keyboard may belong to one of their sheets.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isListingHidden = isKeyboardVisible && windowHeight < MIN_TALL_WINDOW_HEIGHT * fontScale;

  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [menu, setMenu] = useState<{ message: ChatMessage; isOpen: boolean }>();
  const openMenu = useCallback((message: ChatMessage) => {
    playHaptic('selection');
    setMenu({ message, isOpen: true });
  }, []);

  const send = (content: OutboxContent): void => {
    enqueueMessage(conversation.id, content);
    // The list moves its offset when the new row mounts, which would interrupt an animation.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    requestPushPermission();
  };

  // The open keyboard covers the safe area, so the footer's padding for it slides behind.
  const keyboardOffset = -Math.max(insets.bottom - FOOTER_PADDING, 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-background">
        <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
          <OfflineBar />
          <ConversationHeader conversation={conversation} />
          <View style={{ display: isListingHidden ? 'none' : 'flex' }}>
            <ListingStrip conversation={conversation} />
          </View>
        </View>
        {!isListingHidden && <ListingStatusBanner listing={conversation.listing} />}
        {timeline.length === 0 ? (
          <ConversationIntro conversation={conversation} onSend={send} />
        ) : (
          <MessageList
            ref={listRef}
            conversation={conversation}
            timeline={timeline}
            history={history}
            firstUnreadId={firstUnreadId}
            onOpenMenu={openMenu}
          />
        )}
        <View style={{ display: isKeyboardVisible ? 'none' : 'flex' }}>
          <DealPrompt conversation={conversation} />
        </View>
        <ScreenFooter>
          <ConversationFooter conversation={conversation} onSend={send} />
        </ScreenFooter>
        {menu && (
          <MessageMenu
            {...menu}
            otherMember={conversation.otherMember}
            onClose={() => setMenu({ ...menu, isOpen: false })}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

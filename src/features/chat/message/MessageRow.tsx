import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import {
  type ChatMessage,
  getMessageContent,
  getMessageSummary,
  getMessageTime,
  isOutboxMessage,
} from '../messageContent';
import type { MessageStatus } from '../timeline';
import { FailureNote } from './FailureNote';
import { MessageBody } from './MessageBody';

interface MessageRowProps {
  message: ChatMessage;
  status: MessageStatus | null;
  isFirstOfDay: boolean;
  otherMemberName: string;
  onOpenMenu: (message: ChatMessage) => void;
}

/** Its props are primitives or stable references, so a new message does not re-render the others. */
export const MessageRow = memo(function MessageRow({
  message,
  status,
  isFirstOfDay,
  otherMemberName,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const time = getMessageTime(message);
  // The menu offers Report for a received message, Retry for a failed one, and Copy for text.
  const hasMenu =
    status === null || status === 'failed' || getMessageContent(message).kind === 'text';
  const onLongPress = hasMenu ? () => onOpenMenu(message) : undefined;
  const label = joinDetails([
    status ? t('message.you') : otherMemberName,
    getMessageSummary(message),
    formatTime(time),
    status && t(`status.${status}`),
  ]);

  return (
    <View className={clsx('px-4 py-1', status ? 'items-end' : 'items-start')}>
      {isFirstOfDay && (
        <Text
          variant="secondary"
          weight="semibold"
          color="foreground-muted"
          align="center"
          className="self-stretch pb-2.5 pt-2"
        >
          {formatDay(time)}
        </Text>
      )}
      <MessageBody message={message} bubble={{ label, time, status, onLongPress }} />
      {isOutboxMessage(message) && status === 'failed' && <FailureNote message={message} />}
    </View>
  );
});

import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { formatDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { getMemberName } from '../memberName';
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
import { UnreadDivider } from './UnreadDivider';

interface MessageRowProps {
  message: ChatMessage;
  status: MessageStatus | null;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  otherMember: Schemas['MemberSummary'];
  onOpenMenu: (message: ChatMessage) => void;
}

/** Its props are primitives or stable references, so a new message does not re-render the others. */
export const MessageRow = memo(function MessageRow({
  message,
  status,
  isFirstOfDay,
  isFirstUnread,
  otherMember,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const time = getMessageTime(message);
  const { kind } = getMessageContent(message);
  const isReportable = status === null && kind !== 'removed' && !otherMember.isDeleted;
  // The menu offers Copy for text, Delete for an unsent message, and Report for a received one.
  const hasMenu = kind === 'text' || isOutboxMessage(message) || isReportable;
  const onLongPress = hasMenu ? () => onOpenMenu(message) : undefined;
  const label = joinDetails([
    status ? t('message.you') : getMemberName(otherMember),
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
      {isFirstUnread && <UnreadDivider />}
      <MessageBody message={message} bubble={{ label, time, status, onLongPress }} />
      {isOutboxMessage(message) && status === 'failed' && <FailureNote message={message} />}
    </View>
  );
});

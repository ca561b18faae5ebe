import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getErrorCodeMessage } from '@/api/errors';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

import { type OutboxMessage, retryMessage } from '../outbox/outboxStore';

interface FailureNoteProps {
  message: OutboxMessage;
}

/** Says why a message was not sent. It extends the bubble's touch target for the retry. */
export function FailureNote({ message }: FailureNoteProps): ReactElement {
  const { t } = useTranslation('chat');
  const { refusalCode } = message;
  const text = refusalCode ? getErrorCodeMessage(refusalCode) : t('message.tapToRetry');
  useAnnouncement(text);

  return (
    <Pressable
      role="button"
      hitSlop={10}
      onPress={() => retryMessage(message)}
      className="max-w-[82%] pt-1.5 active:opacity-60"
    >
      <Text variant="secondary" weight="bold" color="danger" align="end">
        {text}
      </Text>
    </Pressable>
  );
}

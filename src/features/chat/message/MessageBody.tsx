import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';

import { type ChatMessage, getMessageContent, isOutboxMessage } from '../messageContent';
import { Bubble, type BubbleProps } from './Bubble';
import { LocationBubble } from './LocationBubble';
import { OfferBubble } from './OfferBubble';
import { PhotoBubble } from './PhotoBubble';
import { TextBubble } from './TextBubble';
import { UnsentPhotoBubble } from './UnsentPhotoBubble';
import { retryMessage } from '../outbox/outboxStore';

interface MessageBodyProps {
  message: ChatMessage;
  bubble: BubbleProps;
}

/** Chooses the bubble for the kind of `message`. Pressing a failed message sends it again. */
export function MessageBody({ message, bubble }: MessageBodyProps): ReactElement {
  const { t } = useTranslation('chat');
  const content = getMessageContent(message);
  const isFailed = isOutboxMessage(message) && message.status === 'failed';
  const props = isFailed ? { ...bubble, onPress: () => retryMessage(message) } : bubble;

  switch (content.kind) {
    case 'text':
      return <TextBubble {...props} text={content.text} />;
    case 'photo':
      return <UnsentPhotoBubble {...props} clientId={message.clientId} file={content.file} />;
    case 'uploadedPhoto':
      return <PhotoBubble {...props} photo={content.photo} />;
    case 'location':
      return <LocationBubble {...props} pin={content} />;
    case 'offer':
      return <OfferBubble {...props} offerId={content.offerId} />;
    case 'removed':
      return (
        <Bubble {...props}>
          <Text color="foreground-muted">{t('message.removed')}</Text>
        </Bubble>
      );
  }
}

import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { emitClientEvent } from '@/api/socket';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { countCodePoints } from '@/lib/text';

import { setComposerDraft, useComposerDraft } from '../composerDrafts';
import { getMemberName } from '../memberName';
import type { OutboxContent } from '../outbox/outboxStore';
import { TYPING_EVENT_INTERVAL_MS } from '../typingStore';
import { AttachPhotoButton } from './AttachPhotoButton';
import { ShareLocationButton } from './ShareLocationButton';

const MAX_TEXT_LENGTH = 2000;

interface ComposerProps {
  conversation: Conversation;
  onSend: (content: OutboxContent) => void;
}

export function Composer({ conversation, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const draft = useComposerDraft(conversation.id);
  const lastTypingEventTime = useRef(0);

  const text = draft.trim();
  const length = countCodePoints(text);
  const isTooLong = length > MAX_TEXT_LENGTH;

  const changeDraft = (newDraft: string): void => {
    setComposerDraft(conversation.id, newDraft);
    if (newDraft && Date.now() - lastTypingEventTime.current >= TYPING_EVENT_INTERVAL_MS) {
      lastTypingEventTime.current = Date.now();
      emitClientEvent('typing:start', { conversationId: conversation.id });
    }
  };

  const sendText = (): void => {
    onSend({ kind: 'text', text });
    setComposerDraft(conversation.id, '');
    lastTypingEventTime.current = 0;
  };

  return (
    <>
      {isTooLong && (
        <FieldError message={t('composer.tooLong', { length, maxLength: MAX_TEXT_LENGTH })} />
      )}
      <View className="-me-1 -ms-3 flex-row items-end">
        <AttachPhotoButton onPick={(file) => onSend({ kind: 'photo', file })} />
        <ShareLocationButton
          recipientName={getMemberName(conversation.otherMember)}
          onConfirm={({ lat, lng }) => onSend({ kind: 'location', lat, lng })}
        />
        <View className="me-2 ms-1 min-h-11 flex-1 flex-row rounded-card border border-border bg-background px-4">
          <Input
            multiline
            value={draft}
            onChangeText={changeDraft}
            placeholder={t('composer.placeholder')}
            aria-label={t('composer.placeholder')}
            style={{ maxHeight: 132, paddingVertical: 10 }}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('composer.send')}
          variant="primary"
          isMirrored
          isDisabled={length === 0 || isTooLong}
          onPress={sendText}
        />
      </View>
    </>
  );
}

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { SheetState } from '@/components/Sheet';
import { showToast } from '@/components/toastStore';
import { useSafetyActions } from '@/features/safety/useSafetyActions';

import { type ChatMessage, getMessageContent, isOutboxMessage } from '../messageContent';
import { removeOutboxMessage, retryMessage } from '../outbox/outboxStore';

interface MessageMenuProps extends SheetState {
  message: ChatMessage;
  otherMember: Schemas['MemberSummary'];
}

export function MessageMenu({
  message,
  otherMember,
  ...sheetState
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation('chat');
  const content = getMessageContent(message);
  const isReceived = !isOutboxMessage(message) && message.senderId === otherMember.id;
  const safety = useSafetyActions({
    member: otherMember,
    target: isReceived ? { targetType: 'message', targetId: message.id } : undefined,
  });
  const actions: SheetAction[] = [];

  const copyText = async (text: string): Promise<void> => {
    if (await setStringAsync(text)) showToast(t('message.copied'), 'success');
  };

  if (content.kind === 'text') {
    actions.push({
      label: t('actions.copy'),
      icon: Copy,
      onPress: () => void copyText(content.text),
    });
  }
  if (isOutboxMessage(message) && message.status === 'failed') {
    actions.push({
      label: t('actions.retry'),
      icon: RotateCw,
      onPress: () => retryMessage(message),
    });
  }
  if (isOutboxMessage(message)) {
    actions.push({
      label: t('actions.discard'),
      icon: Trash,
      isDestructive: true,
      onPress: () => removeOutboxMessage(message.clientId),
    });
  }
  if (isReceived && !otherMember.isDeleted) actions.push(...safety.actions);

  return (
    <>
      <ActionSheet {...sheetState} title={t('actions.title')} actions={actions} />
      {safety.sheets}
    </>
  );
}

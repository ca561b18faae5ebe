import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { useIsSocketConnected } from '@/api/socket';
import { Text } from '@/components/Text';
import { formatRating } from '@/lib/format';
import { useIsOnline } from '@/lib/useIsOnline';

import { useIsOtherMemberTyping } from '../typingStore';

interface HeaderSubtitleProps {
  conversation: Conversation;
}

/** The other member's rating, replaced while they type or while the socket reconnects. */
export function HeaderSubtitle({ conversation }: HeaderSubtitleProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const isTyping = useIsOtherMemberTyping(conversation.id);
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const { isDeleted, ratingAverage, ratingCount } = conversation.otherMember;

  const getText = (): string => {
    if (isTyping) return t('typing');
    if (isOnline && !isConnected) return t('connecting');
    return ratingAverage === null ? t('noReviews') : formatRating(ratingAverage, ratingCount);
  };

  if (isDeleted) return null;
  return (
    <Text
      variant="secondary"
      color={isTyping ? 'primary-text' : 'foreground-muted'}
      numberOfLines={1}
    >
      {getText()}
    </Text>
  );
}

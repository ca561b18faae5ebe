import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatTime } from '@/lib/dates';

import type { MessageStatus } from '../timeline';
import { StatusIcon } from './StatusIcon';

// Styles instead of classes: Android applies `rounded-es` to the top end corner.
const ownCorner = { borderBottomEndRadius: 6 };
const receivedCorner = { borderBottomStartRadius: 6 };

export interface BubbleProps {
  /** What a screen reader says for the whole bubble. */
  label: string;
  time: string;
  /** Null for the other member's messages. */
  status: MessageStatus | null;
  onPress?: () => void;
  onLongPress?: () => void;
}

interface BubbleFrameProps extends BubbleProps {
  isFilled?: boolean;
  /** Gives the bubble a fixed width and narrow padding, for a photo or a map. */
  isMedia?: boolean;
  /** Shown beside the time. */
  caption?: string;
  children: ReactNode;
}

export function Bubble({
  label,
  time,
  status,
  onPress,
  onLongPress,
  isFilled = false,
  isMedia = false,
  caption,
  children,
}: BubbleFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('more') }]}
      onAccessibilityAction={onLongPress}
      style={status ? ownCorner : receivedCorner}
      className={clsx(
        'max-w-[82%] rounded-[20px] border active:opacity-80',
        isFilled ? 'border-primary bg-primary' : 'border-border bg-surface',
        isMedia ? 'w-[248px] p-1' : 'px-3.5 pb-1.5 pt-2',
      )}
    >
      {children}
      <View
        className={clsx('flex-row items-center justify-end gap-1', isMedia && 'px-2.5 pb-1 pt-1.5')}
      >
        {caption ? (
          <Text weight="bold" color="primary-text" className="flex-1">
            {caption}
          </Text>
        ) : null}
        <Text variant="caption" color={isFilled ? 'on-primary' : 'foreground-muted'}>
          {formatTime(time)}
        </Text>
        {status && <StatusIcon status={status} isOnPrimary={isFilled} />}
      </View>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import type { MessageStatus } from '../timeline';

const icons = {
  queued: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
  failed: CircleAlert,
};

interface StatusIconProps {
  status: MessageStatus;
  isOnPrimary: boolean;
}

/** The read ticks sit on a filled pill, so that color is not their only difference. */
export function StatusIcon({ status, isOnPrimary }: StatusIconProps): ReactElement {
  const isRead = status === 'read';
  const color = isOnPrimary ? 'on-primary' : 'foreground-muted';
  const readColor = isOnPrimary ? 'primary' : 'on-primary';

  return (
    <View
      testID={`status-${status}`}
      className={clsx(
        'h-4 w-5 items-center justify-center rounded-full',
        isRead && (isOnPrimary ? 'bg-on-primary' : 'bg-primary'),
      )}
    >
      <Icon icon={icons[status]} size={14} color={isRead ? readColor : color} />
    </View>
  );
}

import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { ColorToken } from '@/lib/theme';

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

/** The read ticks and the failure sit on a filled pill, so that color is not their only difference. */
export function StatusIcon({ status, isOnPrimary }: StatusIconProps): ReactElement {
  const { pillClassName, color } = getAppearance(status, isOnPrimary);
  return (
    <View
      testID={`status-${status}`}
      className={clsx('h-4 w-5 items-center justify-center rounded-full', pillClassName)}
    >
      <Icon icon={icons[status]} size={14} color={color} />
    </View>
  );
}

function getAppearance(
  status: MessageStatus,
  isOnPrimary: boolean,
): { pillClassName?: string; color: ColorToken } {
  if (status === 'failed') return { pillClassName: 'bg-danger', color: 'on-danger' };
  if (status !== 'read') return { color: isOnPrimary ? 'on-primary' : 'foreground-muted' };
  return isOnPrimary
    ? { pillClassName: 'bg-on-primary', color: 'primary' }
    : { pillClassName: 'bg-primary', color: 'on-primary' };
}

import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/services/permission';

export function toPermissionStatus({
  granted,
  canAskAgain,
}: Pick<PermissionResponse, 'granted' | 'canAskAgain'>): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { ApiError } from '@/api/errors';

export function getErrorIcon(error: unknown): LucideIcon {
  return error instanceof ApiError && error.isConnectionError ? WifiOff : CircleAlert;
}

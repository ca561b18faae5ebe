import { subscribeToDeviceState } from '@/api/deviceState';
import { onMemberDataReset } from '@/features/session/memberData';
import type { Services } from '@/services/services';

import { runBackgroundTask } from './runBackgroundTask';

/** Registers the listeners that live as long as the process, in a background launch too. */
export function initializeApp(services: Services): void {
  subscribeToDeviceState();
  onMemberDataReset(() => services.photoStore.deleteAllPhotos());
  onMemberDataReset(() => services.push.dismissAllNotifications());
  services.backgroundTask.define(() => runBackgroundTask(services));
}

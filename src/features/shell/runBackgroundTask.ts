import { getTokens } from '@/api/tokens';
import { showMissedAlerts } from '@/features/notifications/missedNotifications';
import type { Services } from '@/services/services';

import { restoreAppState } from './restoreAppState';

/** Shows the notifications that arrived while the system had suspended or ended the app. */
export async function runBackgroundTask(services: Services): Promise<void> {
  // A background launch renders nothing, so nothing else has loaded the session.
  if (!getTokens()) await restoreAppState(services);
  if (getTokens()) await showMissedAlerts(services.push);
}

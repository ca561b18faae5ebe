import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/services/crashReporter';

/**
 * Starts Crashlytics, which from then on also reports uncaught errors and rejections.
 * Reports have no user ID or attributes. A build without a Firebase file drops them.
 */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}

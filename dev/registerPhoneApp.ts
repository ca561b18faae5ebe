import { deviceServices } from '@/adapters/deviceServices';
import { createApp } from '@/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { getDevelopmentApiUrl } from './getDevelopmentApiUrl';

export function registerPhoneApp(): void {
  registerRootComponent(
    createApp({
      ...deviceServices,
      apiUrl: getDevelopmentApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
      crashReporter: consoleCrashReporter,
    }),
  );
}

import { registerRootComponent } from 'expo';

import { createCrashlyticsReporter } from '@/adapters/crashlyticsReporter';
import { deviceServices } from '@/adapters/deviceServices';
import { createApp } from '@/App';

const crashReporter = createCrashlyticsReporter();

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

registerRootComponent(createApp({ ...deviceServices, apiUrl, crashReporter }));

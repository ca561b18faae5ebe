import './patchReactNativeWeb';
import './preview.css';

import { expoDeviceLocation } from '@/adapters/expoDeviceLocation';
import { expoPhotoPicker } from '@/adapters/expoPhotoPicker';
import { createApp } from '@/App';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { applyFontScale } from './applyFontScale';
import { shareThemeWithModals } from './shareThemeWithModals';
import { API_URL_STORAGE_KEY, FONT_SCALE_STORAGE_KEY } from './storageKeys';
import { browserLayoutDirection } from '../fakes/browserLayoutDirection';
import { openBrowserPhotoStore } from '../fakes/browserPhotoStore';
import { browserTokenStore } from '../fakes/browserTokenStore';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { createFakePushService } from '../fakes/fakePushService';
import { FakeMapView } from '../fakes/map/FakeMapView';
import { getDevelopmentApiUrl } from '../getDevelopmentApiUrl';

export async function registerBrowserApp(): Promise<void> {
  const direction = browserLayoutDirection.getDirection();
  document.documentElement.dir = direction;
  shareThemeWithModals();
  applyFontScale(Number(localStorage.getItem(FONT_SCALE_STORAGE_KEY) ?? 1));

  const { push, controls } = createFakePushService();
  window.fakePush = controls;

  const App = createApp({
    apiUrl: localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevelopmentApiUrl(location.host),
    // A browser tab keeps its socket while hidden, and has no periodic task.
    backgroundTask: { define: () => undefined, schedule: async () => undefined },
    crashReporter: consoleCrashReporter,
    deviceLocation: expoDeviceLocation,
    layoutDirection: browserLayoutDirection,
    MapView: FakeMapView,
    photoPicker: expoPhotoPicker,
    photoStore: await openBrowserPhotoStore(),
    push,
    tokenStore: browserTokenStore,
  });

  // react-native-web resolves `start` and `end` styles from the nearest View's `dir` attribute.
  registerRootComponent(() => (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      <App />
    </View>
  ));
}

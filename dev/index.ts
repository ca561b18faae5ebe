import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each module is required lazily, because its imports fail to load on the other platform.
if (Platform.OS === 'web') {
  void require('./browser/registerBrowserApp').registerBrowserApp();
} else {
  require('./registerPhoneApp').registerPhoneApp();
}

import '@expo/metro-runtime';

import { Platform } from 'react-native';

import type * as BrowserEntry from './browser/registerBrowserApp';
import type * as PhoneEntry from './registerPhoneApp';

/* eslint-disable @typescript-eslint/no-require-imports -- Each fails to load on the other platform. */
if (Platform.OS === 'web') {
  const { registerBrowserApp }: typeof BrowserEntry = require('./browser/registerBrowserApp');
  void registerBrowserApp();
} else {
  const { registerPhoneApp }: typeof PhoneEntry = require('./registerPhoneApp');
  registerPhoneApp();
}

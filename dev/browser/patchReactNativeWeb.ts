import { BackHandler, I18nManager, Linking, TextInput } from 'react-native';

import { browserLayoutDirection } from '../fakes/browserLayoutDirection';

// Adds the parts of React Native's API that the app uses and react-native-web lacks.

const isRTL = browserLayoutDirection.getDirection() === 'rtl';

Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
Object.assign(Linking, {
  openSettings: async () => console.info('A phone opens the system settings here.'),
});

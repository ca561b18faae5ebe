import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/services/layoutDirection';

export const nativeLayoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  async reloadWithDirection(direction) {
    // `forceRTL(false)` alone leaves the layout right-to-left on a phone that is set to Arabic.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync('The layout direction changed.');
  },
};

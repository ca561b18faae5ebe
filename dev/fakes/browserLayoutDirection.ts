import type { LayoutDirection } from '@/services/layoutDirection';

import { DIRECTION_STORAGE_KEY } from '../browser/storageKeys';

const launchDirection = localStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';

export const browserLayoutDirection: LayoutDirection = {
  getDirection: () => launchDirection,
  async reloadWithDirection(direction) {
    localStorage.setItem(DIRECTION_STORAGE_KEY, direction);
    location.reload();
  },
};

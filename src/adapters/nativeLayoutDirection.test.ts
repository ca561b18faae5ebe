import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLayoutDirection } from './nativeLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('reports the direction of the running layout', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  expect(nativeLayoutDirection.getDirection()).toBe('rtl');
});

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both native flags for %s', async (direction, expectedFlag) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await nativeLayoutDirection.reloadWithDirection(direction);

  expect(allowRTL).toHaveBeenCalledWith(expectedFlag);
  expect(forceRTL).toHaveBeenCalledWith(expectedFlag);
});

it('reloads the app', async () => {
  await nativeLayoutDirection.reloadWithDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

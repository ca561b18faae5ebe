import type * as I18nModule from '.';
import { i18n } from '.';

test("a member's name is isolated in a sentence of the other direction", async () => {
  await i18n.changeLanguage('en');

  expect(i18n.t('labelWithCount', { label: 'ليلى', count: 3 })).toBe('\u2068ليلى\u2069, 3');
});

test('Arabic has six plural forms on an engine without Intl.PluralRules and Intl.Locale', async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  jest.resetModules();
  const { i18n: reloadedI18n } = jest.requireActual<typeof I18nModule>('.');
  await reloadedI18n.changeLanguage('ar');

  const forms = [0, 1, 2, 3, 11, 100].map((count) => reloadedI18n.t('time.daysAgo', { count }));

  expect(forms).toEqual([
    'اليوم',
    'قبل يوم',
    'قبل يومين',
    'قبل ٣ أيام',
    'قبل ١١ يومًا',
    'قبل ١٠٠ يوم',
  ]);
});

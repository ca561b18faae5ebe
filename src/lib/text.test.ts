import { countCodePoints, getTextDirection, isolateText, normalizeDigits } from './text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('🚲'.repeat(80))).toBe(80);
});

test('Arabic and Persian digits become Latin digits', () => {
  expect(normalizeDigits('٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹')).toBe('0123456789 0123456789');
});

test.each([
  ['عندي iPhone 13 للبيع', 'rtl'],
  ['iPhone 13 للبيع', 'ltr'],
  ['١٢ chairs', 'ltr'],
  ['🚲 دراجة', 'rtl'],
  ['\u2068Layla\u2069 أرسلت صورة', 'rtl'],
  ['150', null],
])('the direction of %p is %p', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test('text with a letter of the other direction is isolated', () => {
  expect(isolateText('iPhone للبيع', 'ltr')).toBe('\u2068iPhone للبيع\u2069');
});

test('text of the same direction is unchanged', () => {
  expect(isolateText('ليلى', 'rtl')).toBe('ليلى');
});

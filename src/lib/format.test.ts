import { formatDistance, formatRating, joinDetails } from './format';
import { i18n, setHomeCountry } from './i18n';

describe('in English', () => {
  beforeEach(() => i18n.changeLanguage('en'));

  test('a rating always has one decimal place', () => {
    expect(formatRating(5, 12)).toBe('★ 5.0 (12)');
  });

  test('absent details are omitted', () => {
    expect(joinDetails(['Home', null, false, 'Good'])).toBe('Home · Good');
  });
});

describe('in Arabic', () => {
  beforeEach(() => i18n.changeLanguage('ar'));

  test('details are separated by an Arabic comma', () => {
    expect(joinDetails(['المنزل', 'جيد'])).toBe('المنزل، جيد');
  });

  test.each([
    ['JO', '١٫٥ كم'],
    ['MA', '1,5 كم'],
    ['DE', '١٫٥ كم'],
    [null, '١٫٥ كم'],
  ])('a distance for the home country %s reads %p', (countryCode, expected) => {
    setHomeCountry(countryCode);

    expect(formatDistance(1.5)).toBe(expected);
  });
});

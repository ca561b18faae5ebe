import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Text } from './Text';

test('Arabic text keeps its font and reading order in the English layout', () => {
  renderWithProviders(<Text>عندي iPhone 13 للبيع</Text>, { language: 'en' });

  expect(screen.getByText(/iPhone/)).toHaveStyle({
    fontFamily: 'IBMPlexSansArabic_400Regular',
    writingDirection: 'rtl',
  });
});

test('English text keeps its font and reading order in the Arabic layout', () => {
  renderWithProviders(<Text>Blue chair, like new!</Text>, { language: 'ar' });

  expect(screen.getByText(/chair/)).toHaveStyle({
    fontFamily: 'InstrumentSans_400Regular',
    writingDirection: 'ltr',
  });
});

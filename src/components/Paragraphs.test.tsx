import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Paragraphs } from './Paragraphs';

test('each paragraph of a bilingual text keeps its reading order', () => {
  renderWithProviders(<Paragraphs text={'تعمل بشكل ممتاز.\nPickup only.'} />);

  expect(screen.getByText('تعمل بشكل ممتاز.')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Pickup only.')).toHaveStyle({ writingDirection: 'ltr' });
});

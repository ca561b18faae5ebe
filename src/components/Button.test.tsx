import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Button } from './Button';

test('a busy button ignores a second press', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Publish" onPress={onPress} isBusy />);

  fireEvent.press(screen.getByRole('button', { name: 'Publish', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { TextField } from './TextField';

test('the toggle reveals a password', () => {
  renderWithProviders(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('an error replaces the hint', () => {
  renderWithProviders(<TextField label="Password" hint="8 or more" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('8 or more')).toBeNull();
});

test('an error is announced', () => {
  renderWithProviders(<TextField label="Password" error="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

// The library's own mock exports plain views, which cannot be told from the screen's.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

beforeEach(() => {
  renderWithProviders(
    <FormScreen footer={<Button label="Save" onPress={jest.fn()} />}>
      <TextField label="Name" />
    </FormScreen>,
  );
});

test('the button moves up with the keyboard', () => {
  expect(screen.UNSAFE_getByType(KeyboardStickyView)).toContainElement(
    screen.getByRole('button', { name: 'Save' }),
  );
});

test('the focused field is scrolled above both the keyboard and the footer', () => {
  const footerHeight = 140;

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  const scrollView = screen.UNSAFE_getByType(KeyboardAwareScrollView);
  expect(scrollView).toContainElement(screen.getByLabelText('Name'));
  expect(scrollView.props.bottomOffset).toBeGreaterThan(footerHeight);
});

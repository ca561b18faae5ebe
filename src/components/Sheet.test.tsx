import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, ScrollView } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Sheet } from './Sheet';

test('the Android back button closes the sheet instead of the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithProviders(<Sheet isOpen onClose={onClose} title="Filters" />);
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isHandled = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('a sheet that its parent closes does not call onClose', () => {
  const onClose = jest.fn();
  renderWithProviders(<Sheet isOpen onClose={onClose} title="Filters" />);

  screen.rerender(<Sheet isOpen={false} onClose={onClose} title="Filters" />);

  expect(screen.queryByText('Filters')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

describe('with the keyboard open', () => {
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd);

  beforeEach(() => {
    renderWithProviders(<Sheet isOpen onClose={jest.fn()} title="Filters" />);
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  });

  afterEach(() => DeviceEventEmitter.emit('keyboardDidHide'));

  test('the sheet scrolls to its field and button', () => {
    expect(scrollToEnd).toHaveBeenCalledTimes(1);
  });

  test('the sheet scrolls again when it has shrunk', () => {
    scrollToEnd.mockClear();

    fireEvent(screen.getByText('Filters'), 'layout');

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
  });
});

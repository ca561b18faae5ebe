import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { Slider } from './Slider';

const WIDTH = 300;
const ORIGIN_X = 16;
const onChange = jest.fn();

function renderSlider(): void {
  const range = { min: 1, max: 50, value: 10, valueText: '10 km' };
  render(<Slider label="Radius" {...range} onChange={onChange} onChangeEnd={jest.fn()} />);
  fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: WIDTH } } });
}

function dragTo(x: number): void {
  const slider = screen.getByRole('slider');
  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: ORIGIN_X + 60, locationX: 60 } });
  fireEvent(slider, 'responderMove', { nativeEvent: { pageX: ORIGIN_X + x } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { isRTL: false, x: 175, expected: 30 },
  { isRTL: false, x: WIDTH + 40, expected: 50 },
  { isRTL: true, x: 175, expected: 21 },
  { isRTL: true, x: WIDTH + 40, expected: 1 },
])('a drag to x=$x gives $expected when isRTL is $isRTL', ({ isRTL, x, expected }) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  renderSlider();

  dragTo(x);

  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test('a screen reader steps the value by one', () => {
  renderSlider();

  const event = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', event);

  expect(onChange).toHaveBeenCalledWith(9);
});

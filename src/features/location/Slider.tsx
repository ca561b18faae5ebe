import { type ReactElement, useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  I18nManager,
  View,
} from 'react-native';

const THUMB_SIZE = 28;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  value: number;
  /** How a screen reader says `value`. */
  valueText: string;
  onChange: (value: number) => void;
  onChangeEnd: (value: number) => void;
}

/**
 * Chooses an integer. The system slider of iOS mirrors with the device's language, which can differ
 * from the app's; this one mirrors with the layout.
 */
export function Slider({
  label,
  min,
  max,
  value,
  valueText,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const originXRef = useRef(0);
  const fraction = (value - min) / (max - min);

  function clampValue(rawValue: number): number {
    return Math.min(max, Math.max(min, Math.round(rawValue)));
  }

  function getTouchedValue({ nativeEvent }: GestureResponderEvent): number {
    const x = nativeEvent.pageX - originXRef.current;
    const distanceFromStart = (I18nManager.isRTL ? width - x : x) - THUMB_SIZE / 2;
    return clampValue(min + (distanceFromStart / (width - THUMB_SIZE)) * (max - min));
  }

  function startDrag(event: GestureResponderEvent): boolean {
    // `locationX` is unreliable once the touch has left the view, so later events use `pageX`.
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    onChange(getTouchedValue(event));
    // Keeps an enclosing native scroll view from taking the touch.
    return true;
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    const newValue = clampValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1));
    onChange(newValue);
    onChangeEnd(newValue);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepValue}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => onChange(getTouchedValue(event))}
      onResponderRelease={(event) => onChangeEnd(getTouchedValue(event))}
      pointerEvents="box-only"
      className="h-11 flex-1 flex-row items-center"
    >
      <View className="h-1.5 rounded-s-full bg-primary-text" style={{ flexGrow: fraction }} />
      <View
        className="rounded-full border-2 border-primary-text bg-on-primary"
        style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
      />
      <View className="h-1.5 rounded-e-full bg-surface-muted" style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

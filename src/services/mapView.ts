import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './coordinates';

export interface MapViewport {
  center: Coordinates;
  /** The distance that fits across the shorter side of the map. */
  spanKm: number;
}

export interface MapCircle {
  center: Coordinates;
  radiusKm: number;
}

/** The map follows the app's theme and is never mirrored. */
export interface MapViewProps {
  /** The camera moves here whenever this object is replaced; gestures move it in between. */
  viewport: MapViewport;
  pin?: Coordinates;
  circle?: MapCircle;
  /**
   * Receives the point where the pin was dropped or the map was tapped. A map without this
   * callback is a static preview that passes touches to its parent.
   */
  onPinChange?: (pin: Coordinates) => void;
  /** The height of the controls that cover the top and bottom edges. */
  padding?: { top: number; bottom: number };
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

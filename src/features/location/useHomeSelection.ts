import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Coordinates } from '@/services/coordinates';
import type { MapViewport } from '@/services/mapView';

import { useDeviceCountry } from './placeQueries';
import { useDevicePosition } from './useDevicePosition';

/** Shown until the server has named the device's country: the Middle East. */
const INITIAL_VIEWPORT: MapViewport = { center: { lat: 29, lng: 39 }, spanKm: 3000 };
/** The circle's diameter and a margin. */
const SPAN_PER_RADIUS = 2.6;

interface HomeSelection {
  pin: Coordinates | undefined;
  viewport: MapViewport;
  devicePosition: ReturnType<typeof useDevicePosition>;
  movePin: (pin: Coordinates) => void;
  selectPoint: (point: Coordinates) => void;
  fitRadius: (radiusKm: number) => void;
}

function fitCircle(center: Coordinates, radiusKm: number): MapViewport {
  return { center, spanKm: radiusKm * SPAN_PER_RADIUS };
}

/**
 * Holds the pin and the camera of Set location. They start at `home`; without one, at the device
 * position; and without that, on the member's country with the pin on its largest city.
 */
export function useHomeSelection(home: Coordinates | null, radiusKm: number): HomeSelection {
  const [chosenPin, setChosenPin] = useState(home);
  const [chosenViewport, setChosenViewport] = useState(home && fitCircle(home, radiusKm));
  const devicePosition = useDevicePosition();
  const { data: country } = useDeviceCountry(home === null);

  const countryViewport = useMemo(
    () => country && { center: { lat: country.lat, lng: country.lng }, spanKm: country.spanKm },
    [country],
  );
  const city = country?.largestPlace;
  const pin = chosenPin ?? (city && { lat: city.lat, lng: city.lng });

  function selectPoint(point: Coordinates): void {
    setChosenPin(point);
    setChosenViewport(fitCircle(point, radiusKm));
  }

  // The map resets `devicePosition` when the member chooses a point, which drops a late position.
  const locateDevice = useEffectEvent(() => {
    if (!home) devicePosition.mutate(undefined, { onSuccess: selectPoint });
  });
  useEffect(() => locateDevice(), []);

  return {
    pin,
    viewport: chosenViewport ?? countryViewport ?? INITIAL_VIEWPORT,
    devicePosition,
    movePin: setChosenPin,
    selectPoint,
    fitRadius: (newRadiusKm) => pin && setChosenViewport(fitCircle(pin, newRadiusKm)),
  };
}

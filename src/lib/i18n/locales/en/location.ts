export const location = {
  rename: 'Rename',
  areaName: 'Your area',
  dropPin: 'Tap the map to drop a pin',
  homePrivacy: 'Nobody sees your exact spot.',
  radius: 'Show me things within',
  save: 'Save location',
  nearPlace: 'Near {{place}}',
  pinnedSpot: 'Pinned spot',
  settings: 'Settings',
  openSettings: 'Open Settings',
  map: {
    label: 'Map. Drag the pin or tap to move it.',
    usePosition: 'Use my current location',
    positionDenied: 'Location access is off. Search for your area or drag the pin.',
    positionUnavailable: "We couldn't find where you are. Search for your area or drag the pin.",
  },
  search: {
    placeholder: 'Find a town or district',
    empty: 'No place by that name. Try a nearby town, then drag the pin.',
    offline: 'Search needs a connection. You can still drag the pin.',
    credit: 'Place names from GeoNames (CC BY 4.0)',
  },
  preview: { area: 'Approximate area', pin: 'Map with a pin', open: 'Open the map' },
  positionRequired: {
    permission: {
      title: 'Allow location access',
      message: 'Basta needs your location to put you on the map. You can allow it in Settings.',
    },
    unavailable: {
      title: "We couldn't find where you are",
      message: 'Check that location is turned on in Settings, then try again.',
    },
  },
};

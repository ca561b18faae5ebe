import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/services/mapView';
import type { Services } from '@/services/services';
import type { Tokens, TokenStore } from '@/services/tokenStore';

/** Exposes its props: `screen.getByTestId('map').props.pin`, `fireEvent(map, 'pinChange', pin)`. */
function MockMapView(props: MapViewProps): ReactElement {
  return <View testID="map" {...props} />;
}

function createMemoryTokenStore(): TokenStore {
  let storedTokens: Tokens | null = null;
  let tokenToRevoke: string | null = null;
  return {
    getTokens: async () => storedTokens,
    setTokens: async (tokens) => {
      storedTokens = tokens;
    },
    clearTokens: async () => {
      storedTokens = null;
    },
    getTokenToRevoke: async () => tokenToRevoke,
    setTokenToRevoke: async (refreshToken) => {
      tokenToRevoke = refreshToken;
    },
  };
}

/** Services whose methods are Jest mocks. Every permission is granted and every picker cancelled. */
export function createMockServices(): Services {
  let savedPhotoCount = 0;
  return {
    apiUrl: 'https://api.basta.test',
    backgroundTask: { define: jest.fn(), schedule: jest.fn().mockResolvedValue(undefined) },
    crashReporter: { recordError: jest.fn() },
    deviceLocation: {
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPosition: jest.fn().mockResolvedValue({ lat: 31.95, lng: 35.91 }),
    },
    layoutDirection: {
      getDirection: jest.fn().mockReturnValue('ltr'),
      reloadWithDirection: jest.fn().mockResolvedValue(undefined),
    },
    MapView: MockMapView,
    photoPicker: {
      pickFromLibrary: jest.fn().mockResolvedValue([]),
      requestCameraPermission: jest.fn().mockResolvedValue('granted'),
      takePhoto: jest.fn().mockResolvedValue(null),
    },
    photoStore: {
      savePhoto: jest.fn(async ({ width, height }) => {
        savedPhotoCount += 1;
        return { fileName: `photo-${savedPhotoCount}.jpg`, width, height };
      }),
      getUri: (fileName) => `file:///photos/${fileName}`,
      createFilePart: jest.fn(async (fileName) => new Blob([fileName])),
      deletePhoto: jest.fn().mockResolvedValue(undefined),
      deleteAllPhotos: jest.fn().mockResolvedValue(undefined),
    },
    push: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      register: jest.fn().mockResolvedValue('device-token'),
      onNotification: jest.fn(() => jest.fn()),
      onNotificationOpen: jest.fn(() => jest.fn()),
      showNotification: jest.fn().mockResolvedValue(undefined),
      dismissAllNotifications: jest.fn().mockResolvedValue(undefined),
    },
    tokenStore: createMemoryTokenStore(),
  };
}

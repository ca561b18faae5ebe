import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccount } from '@/features/session/sessionStore';
import type { Coordinates } from '@/services/coordinates';
import type { MapViewProps } from '@/services/mapView';
import type { Services } from '@/services/services';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createDeferred } from '@/testing/createDeferred';
import { createPlace } from '@/testing/createPlace';
import { pressButton } from '@/testing/forms';
import { createMockServices } from '@/testing/mockServices';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SetLocationScreen } from './SetLocationScreen';

const NEW_MEMBER = createAccount({ homeLat: null, homeLng: null, homeLabel: null });
const DEVICE_POSITION = { lat: 31.95, lng: 35.91 };
const IRBID_POINT = { lat: 32.556, lng: 35.85 };
const IRBID = createPlace({ name: 'Irbid', nameAr: 'إربد', ...IRBID_POINT });
const JORDAN = { lat: 31.2, lng: 36, spanKm: 380, largestPlace: createPlace() };
let services: Services;

beforeEach(() => {
  services = createMockServices();
  apiMock.onGet('/places/country').reply(200, JORDAN);
  apiMock.onGet('/places').reply(200, { items: [IRBID], nextCursor: null });
  apiMock
    .onGet('/places/nearest')
    .reply(({ params }) => [200, params.lat > 32.3 ? IRBID : createPlace()]);
  apiMock.onPatch('/account').reply(({ data }) => [200, createAccount(JSON.parse(data))]);
});

function renderScreen(account = createAccount()): void {
  renderWithProviders(<SetLocationScreen />, { account, services });
}

function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props as MapViewProps;
}

function movePin(point: Coordinates): void {
  fireEvent(screen.getByTestId('map'), 'pinChange', point);
}

function searchFor(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Find a town or district'), text);
}

async function saveLocation(): Promise<void> {
  await pressButton('Save location');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
}

describe('the first view', () => {
  test('is centred on the device for a new member', async () => {
    renderScreen(NEW_MEMBER);

    await waitFor(() => expect(getMapProps().viewport.center).toEqual(DEVICE_POSITION));
    expect(getMapProps().circle).toEqual({ center: DEVICE_POSITION, radiusKm: 10 });
  });

  test('shows the country when the permission is denied', async () => {
    jest.mocked(services.deviceLocation.requestPermission).mockResolvedValue('requestable');

    renderScreen(NEW_MEMBER);

    expect(await screen.findByText(/Location access is off/)).toBeVisible();
    await waitFor(() => expect(getMapProps().viewport.spanKm).toBe(JORDAN.spanKm));
  });

  test('offers the system settings when the permission is blocked', async () => {
    jest.mocked(services.deviceLocation.requestPermission).mockResolvedValue('blocked');

    renderScreen(NEW_MEMBER);

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
  });

  test('explains a position that the device cannot find', async () => {
    jest.mocked(services.deviceLocation.getPosition).mockRejectedValue(new Error('No fix'));

    renderScreen(NEW_MEMBER);

    expect(await screen.findByText(/couldn't find where you are/)).toBeVisible();
  });

  test('is the saved home, with no permission prompt', async () => {
    renderScreen();

    expect(await screen.findByDisplayValue('Jabal Amman')).toBeVisible();
    expect(services.deviceLocation.requestPermission).not.toHaveBeenCalled();
  });

  test('ignores a position that arrives after the member has moved the pin', async () => {
    const position = createDeferred<Coordinates>();
    jest.mocked(services.deviceLocation.getPosition).mockReturnValue(position.promise);
    renderScreen(NEW_MEMBER);

    movePin(IRBID_POINT);
    await act(async () => position.resolve(DEVICE_POSITION));

    await screen.findByDisplayValue('Irbid');
    expect(getMapProps().pin).toEqual(IRBID_POINT);
  });
});

describe('place search', () => {
  test('moves the pin and the camera to the chosen place', async () => {
    renderScreen();

    searchFor('irb');
    fireEvent.press(await screen.findByRole('button', { name: /Irbid/ }));

    expect(getMapProps()).toMatchObject({ pin: IRBID_POINT, viewport: { center: IRBID_POINT } });
  });

  test('says when nothing matches', async () => {
    apiMock.onGet('/places').reply(200, { items: [], nextCursor: null });
    renderScreen();

    searchFor('qqq');

    expect(await screen.findByText(/No place by that name/)).toBeVisible();
  });

  test('offers a retry when the server fails', async () => {
    apiMock.onGet('/places').reply(503);
    renderScreen();

    searchFor('irb');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('says that it needs a network', async () => {
    onlineManager.setOnline(false);
    renderScreen();

    searchFor('irb');

    expect(await screen.findByText(/Search needs a connection/)).toBeVisible();
  });
});

describe('saving', () => {
  test('stores the pin, the radius and the name of the nearest place', async () => {
    renderScreen();

    movePin(IRBID_POINT);
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await saveLocation();

    expect(getAccount()).toMatchObject({
      homeLat: IRBID_POINT.lat,
      homeLng: IRBID_POINT.lng,
      homeLabel: 'Irbid',
      radiusKm: 11,
    });
  });

  test('keeps a typed label when the pin moves', async () => {
    renderScreen();

    fireEvent.changeText(screen.getByLabelText('Your area'), 'University Street');
    movePin(IRBID_POINT);
    await saveLocation();

    expect(getAccount()?.homeLabel).toBe('University Street');
  });

  test('keeps the saved label when the pin stays in the neighbourhood', async () => {
    renderScreen();

    movePin({ lat: 31.952, lng: 35.921 });
    await saveLocation();

    expect(getAccount()?.homeLabel).toBe('Jabal Amman');
  });

  test('shows a failure and keeps the pin', async () => {
    apiMock.onPatch('/account').networkError();
    renderScreen();

    movePin(IRBID_POINT);
    await pressButton('Save location');

    expect(await screen.findByText(/Can't connect/)).toBeVisible();
    expect(getMapProps().pin).toEqual(IRBID_POINT);
  });

  test('shows a refused label beside its field', async () => {
    const fieldErrors = { homeLabel: 'too_long' };
    apiMock.onPatch('/account').reply(422, { code: 'validation_failed', message: '', fieldErrors });
    renderScreen();

    await pressButton('Save location');

    expect(await screen.findByText('This is too long.')).toBeVisible();
  });
});

test('the label is in Arabic for an Arabic reader', async () => {
  renderWithProviders(<SetLocationScreen />, { account: NEW_MEMBER, language: 'ar' });

  expect(await screen.findByDisplayValue('عمّان')).toBeVisible();
});

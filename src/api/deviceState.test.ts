import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { subscribeToDeviceState } from './deviceState';

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

function changeAppState(state: AppStateStatus): void {
  addAppStateListener.mock.lastCall?.[1](state);
}

beforeEach(async () => {
  Object.assign(AppState, { currentState: 'active' });
  addAppStateListener.mockReturnValue({ remove: jest.fn() });
  subscribeToDeviceState();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

it('goes offline when the network disconnects', () => {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

it('loses focus when the app enters the background', () => {
  changeAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

it('reads the network state again when the app returns to the foreground', async () => {
  changeAppState('background');
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });

  changeAppState('active');

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

it('has no focus when the system launches the app in the background', () => {
  Object.assign(AppState, { currentState: 'background' });

  subscribeToDeviceState();

  expect(focusManager.isFocused()).toBe(false);
});

import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground state to `onlineManager` and `focusManager`. */
export function subscribeToDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const handleChange = (state: NetworkState): void => setOnline(state.isConnected !== false);
    // The listener reports changes only, and misses those that occur while the app is suspended.
    const readState = (): void => void getNetworkStateAsync().then(handleChange);

    readState();
    const subscription = addNetworkStateListener(handleChange);
    const unsubscribeFromFocus = focusManager.subscribe(readState);
    return () => {
      subscription.remove();
      unsubscribeFromFocus();
    };
  });

  focusManager.setEventListener((setFocused) => {
    // The system can launch the app in the background, where no change event follows.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Calls `listener` when the type of network changes, as from Wi-Fi to mobile data. */
export function subscribeToNetworkSwitch(listener: () => void): () => void {
  let networkType: NetworkState['type'];

  void getNetworkStateAsync().then(({ type }) => {
    networkType ??= type;
  });
  const subscription = addNetworkStateListener(({ type }) => {
    if (networkType !== undefined && type !== networkType) listener();
    networkType = type;
  });
  return () => subscription.remove();
}

import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import {
  connectSocket,
  disconnectSocket,
  restartSocket,
  subscribeToConnection,
} from '@/api/socket';

import { subscribeToNetworkSwitch } from './networkSwitch';
import { catchUp, subscribeToCacheEvents } from './serverEvents';

/** Keeps the socket connected and the query cache current until the returned function is called. */
export function startRealtime(queryClient: QueryClient): () => void {
  const subscriptions = [
    ...subscribeToCacheEvents(queryClient),
    subscribeToConnection((isConnected) => {
      if (isConnected) catchUp(queryClient);
    }),
    onlineManager.subscribe((isOnline) => (isOnline ? connectSocket() : disconnectSocket())),
    // A socket on the previous network looks open until its heartbeat times out.
    subscribeToNetworkSwitch(restartSocket),
    // The system suspends a backgrounded app's socket without reporting a disconnect.
    focusManager.subscribe((isFocused) => {
      if (!isFocused || !onlineManager.isOnline()) return;
      connectSocket();
      catchUp(queryClient);
    }),
  ];
  if (onlineManager.isOnline()) connectSocket();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnectSocket();
  };
}

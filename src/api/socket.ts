import { useSyncExternalStore } from 'react';
import { io, type Socket } from 'socket.io-client';

import { getApiUrl, refreshTokens } from './client';
import { getTokens } from './tokens';
import type { Schemas } from './types';

export type ServerEvents = Schemas['ServerEvents'];
export type ClientEvents = Schemas['ClientEvents'];

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

let socket: Socket | undefined;
let isConnectionRequested = false;
let refusalCount = 0;
let refreshTimer: ReturnType<typeof setTimeout> | undefined;

/** Opens the connection now, skipping any backoff delay, and keeps it open. */
export function connectSocket(): void {
  isConnectionRequested = true;
  clearTimeout(refreshTimer);
  if (!isSocketConnected()) getSocket().disconnect().connect();
}

export function disconnectSocket(): void {
  isConnectionRequested = false;
  clearTimeout(refreshTimer);
  getSocket().disconnect();
}

/** Replaces a connection that looks open but no longer carries data, as after a network change. */
export function restartSocket(): void {
  if (isSocketConnected()) getSocket().disconnect().connect();
}

export function isSocketConnected(): boolean {
  return getSocket().connected;
}

export function useIsSocketConnected(): boolean {
  return useSyncExternalStore(subscribeToConnection, isSocketConnected);
}

export function subscribeToConnection(listener: (isConnected: boolean) => void): () => void {
  const handleConnect = (): void => listener(true);
  const handleDisconnect = (): void => listener(false);
  getSocket().on('connect', handleConnect).on('disconnect', handleDisconnect);
  return () => getSocket().off('connect', handleConnect).off('disconnect', handleDisconnect);
}

export function subscribeToServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  getSocket().on<string>(name, listener);
  return () => getSocket().off<string>(name, listener);
}

/**
 * Emits an event, or drops it while disconnected. Socket.IO would buffer it instead and send it
 * later, possibly in another member's session.
 */
export function emitClientEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): void {
  if (isSocketConnected()) getSocket().emit(name, payload);
}

function getSocket(): Socket {
  socket ??= createSocket();
  return socket;
}

/** Socket.IO reconnects after a transport failure, but not after the server refuses the token. */
function createSocket(): Socket {
  const newSocket = io(getApiUrl(), {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: getTokens()?.accessToken }),
  });

  newSocket.on('connect', () => {
    refusalCount = 0;
  });
  newSocket.on('connect_error', () => {
    if (!newSocket.active) scheduleTokenRefresh();
  });
  newSocket.on('disconnect', (reason) => {
    newSocket.sendBuffer = [];
    if (reason === 'io server disconnect') scheduleTokenRefresh();
  });
  return newSocket;
}

function scheduleTokenRefresh(): void {
  if (!isConnectionRequested) return;

  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
  refusalCount += 1;
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(() => {
    refreshTokens().then(() => {
      if (isConnectionRequested) connectSocket();
    }, scheduleTokenRefresh);
  }, delayMs);
}

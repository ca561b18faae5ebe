import { useSyncExternalStore } from 'react';
import { io, type Socket } from 'socket.io-client';

import { getApiUrl, refreshTokens } from './client';
import { getTokens } from './tokens';
import type { Schemas } from './types';

export type ServerEvents = Schemas['ServerEvents'];
export type ClientEvents = Schemas['ClientEvents'];

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
/** The server can close every socket at once, so the devices return at random within this time. */
const INITIAL_JITTER_MS = 2_000;
/** Only a connection that lasts this long resets the backoff. */
const STABLE_CONNECTION_MS = 30_000;

let socket: Socket | undefined;
let isConnectionRequested = false;
let failureCount = 0;
let connectionTime = 0;
let refreshTimer: ReturnType<typeof setTimeout> | undefined;

/** Opens the connection now, skipping any backoff delay, and keeps it open. */
export function connectSocket(): void {
  isConnectionRequested = true;
  clearTimeout(refreshTimer);
  if (!isSocketConnected()) getSocket().disconnect().connect();
}

export function disconnectSocket(): void {
  isConnectionRequested = false;
  failureCount = 0;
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

/** Like `emitClientEvent`, and calls `onAck` if the server confirms that it handled the event. */
export function emitClientEventWithAck<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
  onAck: () => void,
): void {
  if (isSocketConnected()) getSocket().emit(name, payload, onAck);
}

function getSocket(): Socket {
  socket ??= createSocket();
  return socket;
}

/** Socket.IO reconnects after a transport failure, but not after the server closes or refuses it. */
function createSocket(): Socket {
  const newSocket = io(getApiUrl(), {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: getTokens()?.accessToken }),
  });

  newSocket.on('connect', () => {
    connectionTime = Date.now();
  });
  newSocket.on('connect_error', () => {
    if (!newSocket.active) scheduleTokenRefresh();
  });
  newSocket.on('disconnect', (reason) => {
    newSocket.sendBuffer = [];
    if (Date.now() - connectionTime >= STABLE_CONNECTION_MS) failureCount = 0;
    if (reason === 'io server disconnect') scheduleTokenRefresh();
  });
  return newSocket;
}

function scheduleTokenRefresh(): void {
  if (!isConnectionRequested) return;

  const jitterMs = Math.min(INITIAL_JITTER_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  const delayMs = MIN_RECONNECT_DELAY_MS + Math.random() * jitterMs;
  failureCount += 1;
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(() => {
    refreshTokens().then(() => {
      if (isConnectionRequested) connectSocket();
    }, scheduleTokenRefresh);
  }, delayMs);
}

import { ApiError } from './errors';
import {
  type ClientEvents,
  emitClientEvent,
  isSocketConnected,
  restartSocket,
  type ServerEvents,
  subscribeToConnection,
  subscribeToServerEvent,
} from './socket';

export type MessageAck = ServerEvents['message:ack'];

/** Applies to the wait for a connection, and again to the wait for the acknowledgement. */
export const SEND_TIMEOUT_MS = 10_000;

/**
 * Emits `message:send` once the socket is connected, and resolves with its `message:ack`.
 * Rejects with `ApiError` on `message:error`, a disconnect, a timeout or an abort of `signal`.
 */
export function sendMessage(
  payload: ClientEvents['message:send'],
  signal: AbortSignal,
): Promise<MessageAck> {
  const cleanups: (() => void)[] = [];

  const acknowledgement = new Promise<MessageAck>((resolve, reject) => {
    const fail = (code: string, message: string): void => reject(new ApiError({ code, message }));
    const handleAbort = (): void => fail('cancelled', 'The attempt was aborted.');
    const handleTimeout = (): void => {
      fail('timeout', `No message:ack arrived within ${SEND_TIMEOUT_MS} ms.`);
      restartSocket();
    };
    if (signal.aborted) return handleAbort();

    let timer = setTimeout(handleTimeout, SEND_TIMEOUT_MS);
    const emit = (): void => {
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, SEND_TIMEOUT_MS);
      emitClientEvent('message:send', payload);
    };

    signal.addEventListener('abort', handleAbort);
    cleanups.push(
      () => clearTimeout(timer),
      () => signal.removeEventListener('abort', handleAbort),
      subscribeToServerEvent('message:ack', (ack) => {
        if (ack.clientId === payload.clientId) resolve(ack);
      }),
      subscribeToServerEvent('message:error', ({ clientId, code, message }) => {
        if (clientId === payload.clientId) fail(code, message);
      }),
      subscribeToConnection((isConnected) =>
        isConnected ? emit() : fail('network_error', 'The socket closed before message:ack.'),
      ),
    );
    if (isSocketConnected()) emit();
  });

  return acknowledgement.finally(() => cleanups.forEach((cleanup) => cleanup()));
}

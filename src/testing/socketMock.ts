/** Replaces socket.io-client, so that no test opens a connection. A test plays the server's side. */
import { EventEmitter } from 'node:events';

type Listener = Parameters<EventEmitter['on']>[1];
type Authenticate = (sendCredentials: (credentials: unknown) => void) => void;

class SocketMock {
  connected = false;
  /** Whether the socket is connected or reconnects by itself, as in Socket.IO. */
  active = false;
  /** The credentials of the latest connection attempt. */
  credentials: unknown;
  authenticate: Authenticate | undefined;
  readonly emit = jest.fn<void, [name: string, payload: unknown, onAck?: () => void]>();
  private readonly listeners = new EventEmitter();

  on(name: string, listener: Listener): this {
    this.listeners.on(name, listener);
    return this;
  }

  off(name: string, listener: Listener): this {
    this.listeners.off(name, listener);
    return this;
  }

  connect(): this {
    this.active = true;
    this.authenticate?.((credentials) => (this.credentials = credentials));
    return this;
  }

  disconnect(): this {
    this.closeConnection('io client disconnect');
    return this;
  }

  acceptConnection(): void {
    if (!this.active || this.connected) return;
    this.connected = true;
    this.listeners.emit('connect');
  }

  refuseConnection(): void {
    this.active = false;
    this.listeners.emit('connect_error', new Error('unauthorized'));
  }

  closeConnection(
    reason: 'transport close' | 'io server disconnect' | 'io client disconnect',
  ): void {
    if (reason !== 'transport close') this.active = false;
    if (!this.connected) return;
    this.connected = false;
    this.listeners.emit('disconnect', reason);
  }

  /** Delivers a server event, which is lost while the socket is disconnected. */
  receive(name: string, payload: unknown): void {
    if (this.connected) this.listeners.emit(name, payload);
  }

  getEmittedPayloads(name: string): unknown[] {
    return this.emit.mock.calls.filter(([eventName]) => eventName === name).map(([, data]) => data);
  }
}

export const socketMock = new SocketMock();

export function io(_url: string, { auth }: { auth: Authenticate }): SocketMock {
  socketMock.authenticate = auth;
  return socketMock;
}

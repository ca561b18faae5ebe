/**
 * `requestable`: not granted, and a request shows the system prompt.
 * `blocked`: not granted, and only the system settings can change that.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

import type { Schemas } from '@/api/types';

import { createAccount } from './createAccount';

export function createAuthResponse(): Schemas['AuthResponse'] {
  return { accessToken: 'access-token', refreshToken: 'refresh-token', user: createAccount() };
}

import type { Account } from '@/features/session/sessionStore';

/** Returns a member who lives in Amman. */
export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'member-1',
    displayName: 'Layla',
    email: 'layla@example.com',
    avatarUrl: null,
    homeLat: 31.95,
    homeLng: 35.92,
    homeLabel: 'Jabal Amman',
    homeCountryCode: 'JO',
    radiusKm: 10,
    isModerator: false,
    createdAt: '2026-03-01T09:00:00Z',
    ...overrides,
  };
}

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
    currency: 'JOD',
    ratingAverage: null,
    ratingCount: 0,
    blockedUserIds: [],
    pushTokens: [],
    isModerator: false,
    preferences: {
      userId: 'member-1',
      language: 'en',
      theme: 'system',
      notifyMessages: true,
      notifyListings: true,
      updatedAt: '2026-03-01T09:00:00Z',
    },
    createdAt: '2026-03-01T09:00:00Z',
    ...overrides,
  };
}

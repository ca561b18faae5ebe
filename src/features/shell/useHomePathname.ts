import { useSessionStore } from '@/features/session/sessionStore';

/** Returns the first screen of a guest, of a member without a location, or of any other member. */
export function useHomePathname(): '/welcome' | '/set-location' | '/' {
  return useSessionStore(({ account }) => {
    if (!account) return '/welcome';
    return account.homeLat === null ? '/set-location' : '/';
  });
}

import type { Account } from '@/features/session/sessionStore';
import type { Coordinates } from '@/services/coordinates';

/** About a kilometre. */
const NEIGHBOURHOOD_DEGREES = 0.01;

export function getHomePoint({ homeLat, homeLng }: Account): Coordinates | null {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
}

/** Returns the member's own name for `point` if it lies in their home neighbourhood. */
export function getHomeLabelAt(account: Account, point: Coordinates | undefined): string | null {
  const home = getHomePoint(account);
  if (!home || !point) return null;
  const offset = Math.hypot(point.lat - home.lat, point.lng - home.lng);
  return offset <= NEIGHBOURHOOD_DEGREES ? account.homeLabel : null;
}

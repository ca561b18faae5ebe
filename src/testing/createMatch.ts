import type { SwapMatch } from '@/api/matches';

import { createAccount } from './createAccount';
import { createListing } from './createListing';

/** Returns a mutual match of the viewer's camera and another member's chair. */
export function createMatch(overrides: Partial<SwapMatch> = {}): SwapMatch {
  const otherListing = createListing();
  return {
    ownListing: createListing({ id: 'own-1', ownerId: createAccount().id, title: 'Film camera' }),
    otherListing,
    otherMember: otherListing.owner,
    isMutual: true,
    matchedWants: 'a chair',
    otherWants: 'A film camera or a floor lamp',
    ...overrides,
  };
}

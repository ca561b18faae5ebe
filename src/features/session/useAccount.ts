import { useState } from 'react';

import { type Account, useSessionStore } from './sessionStore';

/**
 * Returns the signed-in member's account, for screens behind the member route guard.
 * A screen that is still closing after a sign-out receives the account that it opened with.
 */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  const [initialAccount] = useState(account);

  const result = account ?? initialAccount;
  if (!result) throw new Error('useAccount requires a signed-in member.');
  return result;
}

import { useQuery } from '@tanstack/react-query';

import { fetchAccount } from '@/api/account';
import { getAccount, setAccount } from '@/features/session/sessionStore';

import { profileKeys } from './queryKeys';

/** Reloads the cached account at launch, on reconnection and on return to the foreground. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: profileKeys.account,
    queryFn: async () => {
      const accountBeforeRequest = getAccount();
      const account = await fetchAccount();
      // A change that was saved during the request is newer than its response.
      if (getAccount() === accountBeforeRequest) setAccount(account);
      return account;
    },
    // The session store already persists the account.
    meta: { persist: false },
  });
}

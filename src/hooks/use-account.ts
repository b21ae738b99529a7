import { createContext, use } from 'react';

import type { Account } from '@/lib/api/generated/api.schemas';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account, which is also available offline. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires SessionGuard.');
  return account;
}

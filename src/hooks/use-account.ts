import { createContext, use } from 'react';

import type { Account, ResidentProfile } from '@/lib/api/generated/api.schemas';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account, which is also available offline. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires SessionGuard.');
  return account;
}

export function useResidentProfile(): ResidentProfile {
  const profile = useAccount().resident_profile;
  if (!profile) throw new Error('useResidentProfile requires a RoleGuard for residents.');
  return profile;
}

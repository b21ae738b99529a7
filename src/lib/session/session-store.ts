import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '@/lib/storage/secure-storage';

export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface SessionState {
  session: Session | null;
  /** Why the previous session ended, if it ended since the app started. */
  endReason: 'signed_out' | 'expired' | null;
  previousUserId: string | null;
  /** The route to open after sign-in. */
  requestedPath: string;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      session: null,
      endReason: null,
      previousUserId: null,
      requestedPath: '/',
    }),
    {
      name: 'countersign.session',
      version: 1,
      storage: createJSONStorage(() => secureStorage),
      partialize: ({ session }) => ({ session }),
    },
  ),
);

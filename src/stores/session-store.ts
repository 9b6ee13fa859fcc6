import { create } from 'zustand';

type SessionState = {
  /** "expired" is signed out because the server refused the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
  /** Whether the user had no brokerage on signing in. False for a restored session. */
  needsBrokerage: boolean;
  restoreSession: (token: string | null) => void;
  startSession: (session: { token: string; needsBrokerage: boolean }) => void;
  endSession: () => void;
  expireSession: () => void;
};

export const useSessionStore = create<SessionState>()((set) => ({
  status: 'restoring',
  token: null,
  needsBrokerage: false,
  restoreSession: (token) => set({ status: token ? 'signedIn' : 'signedOut', token }),
  startSession: (session) => set({ status: 'signedIn', ...session }),
  endSession: () => set({ status: 'signedOut', token: null }),
  expireSession: () => set({ status: 'expired', token: null }),
}));

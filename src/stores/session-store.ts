import { create } from 'zustand';

type SessionState = {
  /** "expired" is signed out because the server refused the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
  /** Whether the user had no brokerage on signing in. False for a restored session. */
  needsBrokerage: boolean;
  /** What the user must still act on after the session has ended. Shown on Sign-in. */
  warning: string | null;
  restoreSession: (token: string | null) => void;
  startSession: (session: { token: string; needsBrokerage: boolean }) => void;
  endSession: () => void;
  endSessionWithWarning: (warning: string) => void;
  expireSession: () => void;
};

export const useSessionStore = create<SessionState>()((set) => ({
  status: 'restoring',
  token: null,
  needsBrokerage: false,
  warning: null,
  restoreSession: (token) => set({ status: token ? 'signedIn' : 'signedOut', token }),
  startSession: (session) => set({ status: 'signedIn', warning: null, ...session }),
  endSession: () => set({ status: 'signedOut', token: null }),
  endSessionWithWarning: (warning) => set({ status: 'signedOut', token: null, warning }),
  expireSession: () => set({ status: 'expired', token: null }),
}));

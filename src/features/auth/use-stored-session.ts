import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';

/** Restores the stored token at launch, then keeps the storage equal to the session. */
export function useStoredSession(): { isRestored: boolean } {
  const { tokenStorage } = useServices();
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  const token = useSessionStore((state) => state.token);
  const restoreSession = useSessionStore((state) => state.restoreSession);

  useEffect(() => {
    if (!isRestored) {
      // The keystore can become unreadable, for example after a restore from backup.
      tokenStorage.readToken().then(restoreSession, () => restoreSession(null));
    } else if (token) {
      void tokenStorage.writeToken(token);
    } else {
      void tokenStorage.deleteToken();
    }
  }, [isRestored, restoreSession, token, tokenStorage]);

  return { isRestored };
}

import { Banner, ListGroup, ListRow } from '@/components';
import { useSignIn, useStartSession } from '@/query/auth';
import { useSessionStore } from '@/stores/session-store';

import type { DevState } from './use-dev-state';

type Props = { logins: DevState['testLogins']; onComplete: () => void };

export function LoginsSection({ logins, onComplete }: Props) {
  const signIn = useSignIn();
  const startSession = useStartSession();
  const endSession = useSessionStore((state) => state.endSession);

  function switchUser(email: string, password: string) {
    endSession();
    signIn.mutate(
      { email, password },
      {
        onSuccess(session) {
          startSession(session);
          onComplete();
        },
      },
    );
  }

  return (
    <>
      {signIn.error && <Banner tone="loss" message={signIn.error.message} />}
      <ListGroup>
        {logins.map(({ email, password, plan }) => (
          <ListRow
            key={email}
            title={email}
            subtitle={`Plan: ${plan} · password: ${password}`}
            disabled={signIn.isPending}
            onPress={() => switchUser(email, password)}
          />
        ))}
      </ListGroup>
    </>
  );
}

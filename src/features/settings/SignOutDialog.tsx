import { ConfirmDialog } from '@/components';
import { signOutText } from '@/i18n/settings';
import { useSignOut } from '@/query/me';
import { useSessionStore } from '@/stores/session-store';

type Props = { onClose: () => void };

/** If the server cannot revoke the session, the user can still sign out on this phone alone. */
export function SignOutDialog({ onClose }: Props) {
  const { mutate: signOut, isPending, isError } = useSignOut();
  const endSession = useSessionStore((state) => state.endSession);

  return (
    <ConfirmDialog
      visible
      title={signOutText.title}
      message={isError ? signOutText.unreachable : signOutText.message}
      confirmLabel={isError ? signOutText.confirmAnyway : signOutText.action}
      loading={isPending}
      onConfirm={isError ? endSession : signOut}
      onCancel={onClose}
    />
  );
}

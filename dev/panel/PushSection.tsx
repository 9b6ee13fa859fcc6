import { ListGroup, SwitchRow } from '@/components';

import { setPushPermission, useFakePushStore } from '../push.fake';

export function PushSection() {
  const isPermitted = useFakePushStore((state) => state.isPermitted);
  return (
    <ListGroup plain>
      <SwitchRow
        title="Notification permission"
        subtitle="A breakout sends a signal push, and a fired stop an exit push."
        value={isPermitted}
        onChange={setPushPermission}
      />
    </ListGroup>
  );
}

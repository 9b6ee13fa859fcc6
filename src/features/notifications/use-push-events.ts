import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PushTarget } from '@/services/push';
import { useServices } from '@/services/services-context';

// A detail screen is pushed, so that it inherits no quantity or dialog from one that is open.
function buildNavigationAction({ type, refId }: PushTarget) {
  switch (type) {
    case 'signal':
      return StackActions.push('SignalDetail', { signalId: refId });
    case 'fill':
    case 'exit':
    case 'position':
      return StackActions.push('PositionDetail', { positionId: refId });
    case 'connection':
      return CommonActions.navigate('Settings');
    case 'plan':
      return CommonActions.navigate('Plans');
  }
}

/** Opens the screen of a tapped push. A received one refetches, in case the socket is down. */
export function usePushEvents(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () => push.onOpen((target) => navigation.dispatch(buildNavigationAction(target))),
    [navigation, push],
  );

  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({}, { cancelRefetch: false })),
    [push, queryClient],
  );
}

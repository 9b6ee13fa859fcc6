import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { type ActivityKind, useDailyTasks, useReportActivity } from '@/query/activity';
import { useCanReachServer } from '@/query/use-can-reach-server';

function useTaskCompletion(kind: ActivityKind, isConditionMet: boolean): void {
  const canReachServer = useCanReachServer();
  const task = useDailyTasks().data?.tasks.find((candidate) => candidate.kind === kind);
  const { mutate: reportActivity } = useReportActivity();
  const shouldReport = isConditionMet && canReachServer && task?.done === false;

  useEffect(() => {
    if (shouldReport) reportActivity(kind);
  }, [kind, reportActivity, shouldReport]);
}

/** Completes "Open the app" on each day that the app is in the foreground. */
export function useOpenAppTask(): void {
  useTaskCompletion('open_app', true);
}

/** Completes "Check your positions" while the calling screen is focused. */
export function useCheckPositionsTask(): void {
  useTaskCompletion('check_positions', useIsFocused());
}

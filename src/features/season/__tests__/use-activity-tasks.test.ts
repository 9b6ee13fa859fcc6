import { advanceTime } from '@test/device-events';
import { createDailyProgress, createSeasonRoutes } from '@test/factories/season';
import { renderScreen } from '@test/render-screen';
import { act } from '@testing-library/react-native';

import { useCheckPositionsTask, useOpenAppTask } from '../use-activity-tasks';

function renderTask(useTask: () => void) {
  function TaskScreen() {
    useTask();
    return null;
  }
  const result = renderScreen(TaskScreen, { routes: createSeasonRoutes() });
  const listReports = () => result.api.getRequests('POST /activity').map(({ body }) => body);
  return { ...result, listReports };
}

test('a focused screen reports its open task once', async () => {
  const { listReports } = renderTask(useCheckPositionsTask);

  await advanceTime(100);

  expect(listReports()).toEqual([{ kind: 'check_positions' }]);
});

test('a screen without focus reports nothing', async () => {
  const { listReports, navigation } = renderTask(useCheckPositionsTask);

  act(() => navigation.navigate('Settings'));
  await advanceTime(100);

  expect(listReports()).toEqual([]);
});

test('a completed task is not reported again', async () => {
  const { listReports } = renderTask(useOpenAppTask);

  await advanceTime(100);

  expect(listReports()).toEqual([]);
});

test('an app that stays open into a new day reports that day', async () => {
  const { api, listReports, queryClient } = renderTask(useOpenAppTask);
  await advanceTime(100);

  api.setRoutes({ 'GET /daily-tasks': createDailyProgress() });
  await act(() => queryClient.invalidateQueries());
  await advanceTime(100);

  expect(listReports()).toEqual([{ kind: 'open_app' }]);
});

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import {
  Banner,
  DetailHeader,
  ListGroup,
  QueryState,
  Screen,
  showToast,
  SwitchRow,
  Text,
} from '@/components';
import { limitsText } from '@/i18n/limits';
import {
  type LimitChanges,
  useLimits,
  usePendingLimitChanges,
  useUpdateLimits,
} from '@/query/limits';
import { useCanReachServer } from '@/query/use-can-reach-server';

import { MutedSymbolsSection } from './MutedSymbolsSection';
import { RiskSection } from './RiskSection';
import { ScheduleSection } from './ScheduleSection';

export function LimitsScreen() {
  const query = useLimits();
  const block = query.data?.block;

  return (
    <Screen
      header={<DetailHeader title={limitsText.title} />}
      // In the footer, so that its appearance moves no control from under the user's finger.
      footer={block && <Banner icon="pause-circle" message={block.message} testID="limit-block" />}
      onRefresh={query.refetch}
      testID="limits-screen"
    >
      <QueryState query={query}>{(response) => <LimitControls response={response} />}</QueryState>
    </Screen>
  );
}

function showSaveFailure(error: unknown) {
  showToast({ kind: 'error', message: limitsText.saveFailed, detail: getErrorMessage(error) });
}

/** Each control moves at once, and moves back if the server does not store its value. */
function LimitControls({ response }: { response: Schemas['LimitsResponse'] }) {
  const { mutateAsync: updateLimits } = useUpdateLimits();
  const limits = { ...response.limits, ...usePendingLimitChanges() };
  const disabled = !useCanReachServer();

  function saveChanges(changes: LimitChanges) {
    updateLimits(changes).catch(showSaveFailure);
  }

  return (
    <>
      <Text variant="label" color="textSecondary">
        {limitsText.introduction}
      </Text>
      <ListGroup>
        <SwitchRow
          {...limitsText.pause}
          icon="pause"
          iconTone={limits.isPaused ? 'warning' : 'neutral'}
          value={limits.isPaused}
          disabled={disabled}
          onChange={(isPaused) => saveChanges({ isPaused })}
        />
      </ListGroup>
      <RiskSection
        limits={limits}
        usage={response.usage}
        disabled={disabled}
        onChange={saveChanges}
      />
      <ScheduleSection
        schedule={limits.schedule}
        proposalWindow={response.proposalWindow}
        disabled={disabled}
        onChange={(schedule) => saveChanges({ schedule })}
      />
      <MutedSymbolsSection
        mutedSymbols={limits.mutedSymbols}
        scannedSymbols={response.scannedSymbols}
        disabled={disabled}
        onChange={(mutedSymbols) => saveChanges({ mutedSymbols })}
      />
    </>
  );
}

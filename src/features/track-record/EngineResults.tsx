import { ListGroup } from '@/components';
import { trackRecordText as text } from '@/i18n/track-record';
import type { TrackRecord } from '@/query/track-record';

import { BacktestCard } from './BacktestCard';
import { CalibrationCard } from './CalibrationCard';
import { RecordRow } from './RecordRow';
import { HypotheticalNotice, SourceHeader } from './source-labels';

type Props = {
  trackRecord: TrackRecord;
  /** The setup of the proposal that opened the screen. */
  selectedSetup?: string;
};

export function EngineResults({ trackRecord, selectedSetup }: Props) {
  const { setups, calibration, minSampleSize, backtest } = trackRecord;
  return (
    <>
      <SourceHeader title={text.setups.title} source={text.hypothetical} />
      <ListGroup>
        {setups.map(({ setup, setupName, record }) => (
          <RecordRow
            key={setup}
            title={setupName}
            badge={setup === selectedSetup ? text.setups.selected : undefined}
            record={record}
            summary={
              record.winRate === null
                ? text.record.progress(record.sampleSize, minSampleSize)
                : undefined
            }
            testID={`setup-${setup}`}
          />
        ))}
      </ListGroup>
      <SourceHeader title={text.calibration.title} source={text.hypothetical} />
      <CalibrationCard bins={calibration} minSampleSize={minSampleSize} />
      <SourceHeader title={text.backtest.title} source={text.backtest.badge} />
      <BacktestCard backtest={backtest} />
      <HypotheticalNotice />
    </>
  );
}

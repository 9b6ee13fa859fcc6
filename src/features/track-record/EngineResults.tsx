import { ListGroup, SectionHeader } from '@/components';
import { trackRecordText as text } from '@/i18n/track-record';
import type { TrackRecord } from '@/query/track-record';

import { BacktestCard } from './BacktestCard';
import { CalibrationCard } from './CalibrationCard';
import { RecordRow } from './RecordRow';
import { HypotheticalNotice } from './HypotheticalNotice';

type Props = {
  trackRecord: TrackRecord;
  /** The setup of the proposal that opened the screen. */
  selectedSetup?: string;
};

export function EngineResults({ trackRecord, selectedSetup }: Props) {
  const { setups, calibration, minSampleSize, backtest } = trackRecord;
  return (
    <>
      <SectionHeader title={text.setups.title} badge={text.hypothetical} />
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
      <SectionHeader title={text.calibration.title} badge={text.hypothetical} />
      <CalibrationCard bins={calibration} minSampleSize={minSampleSize} />
      <SectionHeader title={text.backtest.title} badge={text.backtest.badge} />
      <BacktestCard backtest={backtest} />
      <HypotheticalNotice />
    </>
  );
}

import type { Schemas } from '@/api/types';
import { Card, ProgressBar, SplitRow, Text } from '@/components';
import { trackRecordText as text } from '@/i18n/track-record';

import { selectCalibrationPoints } from './calibration-scale';
import { CalibrationChart } from './CalibrationChart';

type Props = { bins: Schemas['CalibrationBin'][]; minSampleSize: number };

export function CalibrationCard({ bins, minSampleSize }: Props) {
  const points = selectCalibrationPoints(bins);
  const sampleSize = bins.reduce((total, { record }) => total + record.sampleSize, 0);
  const progressText = text.record.progress(sampleSize, minSampleSize);

  return (
    <Card testID="calibration">
      <Text variant="label" color="textSecondary">
        {text.calibration.question}
      </Text>
      {points.length > 0 ? (
        <CalibrationChart points={points} />
      ) : (
        <>
          <SplitRow>
            <Text weight="medium">{text.record.tooShort}</Text>
            <Text variant="label" color="textSecondary">
              {progressText}
            </Text>
          </SplitRow>
          <ProgressBar
            progress={sampleSize / minSampleSize}
            label={progressText}
            color="textSecondary"
          />
        </>
      )}
    </Card>
  );
}

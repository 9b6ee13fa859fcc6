import type { Schemas } from '@/api/types';

export type CalibrationPoint = {
  minConfidence: number;
  maxConfidence: number;
  meanConfidence: number;
  winRate: number;
  interval: Schemas['RateInterval'];
  sampleSize: number;
};

export type Axis = { min: number; max: number };

const AXIS_CENTER = 0.5;
const AXIS_STEP = 0.1;

/** Keeps the bins that have enough history for a rate. */
export function selectCalibrationPoints(bins: Schemas['CalibrationBin'][]): CalibrationPoint[] {
  return bins.flatMap(({ meanConfidence, winRateInterval: interval, record, ...range }) => {
    const { winRate, sampleSize } = record;
    if (meanConfidence === null || interval === null || winRate === null) return [];
    return { ...range, meanConfidence, winRate, interval, sampleSize };
  });
}

/** The narrowest axis around 50% that holds every mark and ends on a multiple of 10%. */
export function computeAxis(points: CalibrationPoint[]): Axis {
  const distances = points
    .flatMap(({ interval, meanConfidence }) => [interval.low, interval.high, meanConfidence])
    .map((rate) => Math.abs(rate - AXIS_CENTER));
  const radius = Math.ceil(Math.max(AXIS_STEP, ...distances) / AXIS_STEP) * AXIS_STEP;
  return { min: AXIS_CENTER - radius, max: AXIS_CENTER + radius };
}

export function listAxisTicks({ min, max }: Axis): number[] {
  return [min, AXIS_CENTER, max];
}

export function getAxisPosition(rate: number, { min, max }: Axis): `${number}%` {
  return `${Math.round((1000 * (rate - min)) / (max - min)) / 10}%`;
}

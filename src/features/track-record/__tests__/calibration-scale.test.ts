import { computeAxis, getAxisPosition } from '../calibration-scale';

function createPoint(low: number, high: number) {
  const rates = { minConfidence: 0.5, maxConfidence: 0.5, meanConfidence: 0.5, winRate: low };
  return { ...rates, interval: { low, high }, sampleSize: 30 };
}

test.each([
  [0.49, 0.52, 0.4, 0.6],
  [0.43, 0.61, 0.3, 0.7],
  [0.89, 1, 0, 1],
])('an interval from %d to %d gets an axis from %d to %d', (low, high, min, max) => {
  expect(computeAxis([createPoint(low, high)])).toEqual({
    min: expect.closeTo(min),
    max: expect.closeTo(max),
  });
});

test('places a rate in proportion to the axis', () => {
  expect(getAxisPosition(0.6, { min: 0.3, max: 0.7 })).toBe('75%');
});

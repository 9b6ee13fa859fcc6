import { formatNumber } from './format-number';

/** (1, "share") → "1 share"; (13, "share") → "13 shares". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

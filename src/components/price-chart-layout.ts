export type PriceDomain = { min: number; max: number };
export type LabelPlacement = { y: number; side: 'left' | 'right' };

/** Labels whose lines are closer than this many points would overlap on the same side. */
const MIN_LABEL_DISTANCE = 24;
/** The fraction of the plot's width that a label covers. */
const LABEL_WIDTH_FRACTION = 0.3;
const FLAT_DOMAIN_MARGIN = 0.01;

/** Returns the smallest non-empty range that holds all `prices`. */
export function computePriceDomain(prices: number[]): PriceDomain {
  const min = Math.min(...prices);
  const max = Math.max(...prices);
  const margin = min === max ? FLAT_DOMAIN_MARGIN : 0;
  return { min: min - margin, max: max + margin };
}

/** Returns the distance of `price` from the top of a plot that is `plotHeight` high. */
export function projectPrice(price: number, { min, max }: PriceDomain, plotHeight: number): number {
  return ((max - price) / (max - min)) * plotHeight;
}

function computeClearance(level: number, prices: number[]): number {
  return Math.min(...prices.map((price) => Math.abs(price - level)));
}

/** Places each level's label on the side farther from the price line, and clear of other labels. */
export function computeLabelPlacements<Level extends { price: number }>(
  levels: Level[],
  prices: number[],
  domain: PriceDomain,
  plotHeight: number,
): (Level & LabelPlacement)[] {
  const coveredCount = Math.ceil(prices.length * LABEL_WIDTH_FRACTION);
  const placements: (Level & LabelPlacement)[] = [];
  for (const level of levels) {
    const y = projectPrice(level.price, domain, plotHeight);
    const overlapping = placements.find((other) => Math.abs(other.y - y) < MIN_LABEL_DISTANCE);
    const leftClearance = computeClearance(level.price, prices.slice(0, coveredCount));
    const rightClearance = computeClearance(level.price, prices.slice(-coveredCount));
    const isLeft = overlapping ? overlapping.side === 'right' : leftClearance > rightClearance;
    placements.push({ ...level, y, side: isLeft ? 'left' : 'right' });
  }
  return placements;
}

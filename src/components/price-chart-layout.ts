type PriceDomain = { min: number; max: number };
/** `y` is the label's vertical centre, measured from the top of the plot. */
type LabelPlacement = { y: number; side: 'left' | 'right' };

const LABEL_HEIGHT = 24;
/** The fraction of the plot's width that a label covers. */
const LABEL_WIDTH_FRACTION = 0.36;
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

/** The placements for a level's label in order of preference: on its line, then above it. */
function listPlacementOptions(levelY: number): LabelPlacement[] {
  return [levelY, levelY - LABEL_HEIGHT / 2].flatMap((y) => [
    { y, side: 'right' },
    { y, side: 'left' },
  ]);
}

/** The number of points that a label hides, or Infinity if it hides the end dot. */
function computeCoverageCost({ y, side }: LabelPlacement, pointYs: number[]): number {
  const isCovered = (pointY: number) => Math.abs(pointY - y) <= LABEL_HEIGHT / 2;
  if (side === 'right' && pointYs.slice(-1).some(isCovered)) return Infinity;
  const pointCount = Math.ceil(pointYs.length * LABEL_WIDTH_FRACTION);
  const sideYs = side === 'left' ? pointYs.slice(0, pointCount) : pointYs.slice(-pointCount);
  return sideYs.filter(isCovered).length;
}

function isOverlapping(first: LabelPlacement, second: LabelPlacement): boolean {
  return first.side === second.side && Math.abs(first.y - second.y) < LABEL_HEIGHT;
}

/** Places the labels of up to two levels apart, where they cover the least of the price line. */
export function computeLabelPlacements<Level extends { price: number }>(
  levels: Level[],
  prices: number[],
  domain: PriceDomain,
  plotHeight: number,
): (Level & LabelPlacement)[] {
  const pointYs = prices.map((price) => projectPrice(price, domain, plotHeight));
  const placements: (Level & LabelPlacement)[] = [];
  for (const level of levels) {
    const placement = listPlacementOptions(projectPrice(level.price, domain, plotHeight))
      .filter((option) => !placements.some((other) => isOverlapping(option, other)))
      .reduce((best, option) =>
        computeCoverageCost(option, pointYs) < computeCoverageCost(best, pointYs) ? option : best,
      );
    placements.push({ ...level, ...placement });
  }
  return placements;
}

import { computeLabelPlacements, computePriceDomain, projectPrice } from '../price-chart-layout';

const RISING_PRICES = [100, 102, 104, 106, 108, 110];
const DOMAIN = { min: 90, max: 110 };

function getLabelSides(levelPrices: number[]) {
  const levels = levelPrices.map((price) => ({ price }));
  return computeLabelPlacements(levels, RISING_PRICES, DOMAIN, 200).map(({ side }) => side);
}

test('a flat price series is drawn through the middle of the plot', () => {
  expect(projectPrice(50, computePriceDomain([50, 50]), 200)).toBeCloseTo(100);
});

test('each label takes the side that is farther from the price line', () => {
  expect(getLabelSides([110, 90])).toEqual(['left', 'right']);
});

test('a label moves above its level when the price line runs along it', () => {
  const [placement] = computeLabelPlacements([{ price: 110 }], [109.5, 109.6, 110], DOMAIN, 200);
  expect(placement).toMatchObject({ side: 'left', y: -12 });
});

test('labels of nearby levels take opposite sides', () => {
  expect(getLabelSides([91, 90])).toEqual(['right', 'left']);
});

import fc from 'fast-check';

import { type Point, separateDots } from '../src/components/Chart/separateDots';
import { PROPERTY_OPTIONS } from './support/arbitraries';

const DIAMETER = 20;
const BOUNDS = { left: 0, right: 180, top: 0, bottom: 240 };

function expectReadable(dots: Point[]): void {
  const distances = dots.flatMap((dot, index) =>
    dots
      .slice(0, index)
      .map(other => Math.hypot(dot.x - other.x, dot.y - other.y)),
  );
  const outsideDots = dots.filter(
    ({ x, y }) => x < 0 || x > BOUNDS.right || y < 0 || y > BOUNDS.bottom,
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(DIAMETER);
  expect(outsideDots).toEqual([]);
}

it('leaves dots that do not overlap where they are', () => {
  const dots = [
    { x: 0, y: 0, rank: 1 },
    { x: DIAMETER, y: 0, rank: 2 },
  ];

  expect(separateDots(dots, DIAMETER, BOUNDS)).toEqual(dots);
});

it('separates 32 equal teams on a narrow chart', () => {
  const dots = Array(32).fill({ x: 90, y: 120 });

  expectReadable(separateDots(dots, DIAMETER, BOUNDS));
});

it('separates any 32 dots within the bounds', () => {
  const point = fc.record({
    x: fc.nat(BOUNDS.right),
    y: fc.nat(BOUNDS.bottom),
  });
  const property = fc.property(
    fc.array(point, { minLength: 32, maxLength: 32 }),
    dots => expectReadable(separateDots(dots, DIAMETER, BOUNDS)),
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});

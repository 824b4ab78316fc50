/**
 * Returns a function that maps the range of `values` linearly onto `start` to
 * `end`. Equal values map to the middle.
 */
export function createScale(
  values: number[],
  start: number,
  end: number,
): (value: number) => number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return value =>
    start + (end - start) * (range === 0 ? 0.5 : (value - minimum) / range);
}

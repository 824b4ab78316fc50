export interface Point {
  x: number;
  y: number;
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MAX_ATTEMPT_COUNT = 2_000;

/**
 * Moves each dot that would cover an earlier one to the nearest free point on a
 * spiral around it, so that every label stays readable.
 */
export function separateDots<Dot extends Point>(
  dots: Dot[],
  diameter: number,
  { left, right, top, bottom }: Bounds,
): Dot[] {
  const placedDots: Dot[] = [];
  const isFree = ({ x, y }: Point) =>
    x >= left &&
    x <= right &&
    y >= top &&
    y <= bottom &&
    placedDots.every(other => Math.hypot(other.x - x, other.y - y) >= diameter);

  function findFreePoint(origin: Point): Point {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const distance = 3 * Math.sqrt(attempt);
      const point = {
        x: origin.x + distance * Math.cos(attempt * GOLDEN_ANGLE),
        y: origin.y + distance * Math.sin(attempt * GOLDEN_ANGLE),
      };
      if (isFree(point)) {
        return point;
      }
    }
    return origin;
  }

  dots.forEach(dot => placedDots.push({ ...dot, ...findFreePoint(dot) }));
  return placedDots;
}

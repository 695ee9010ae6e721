import type { Point } from '../../types/geometry';

/** An SVG path from the first point to the last, rounded at each one between. One point makes a dot. */
export const curveThrough = (points: Point[]) =>
  points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      const start = index === 0 ? `M${x} ${y}` : '';
      return (
        start +
        (next
          ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`
          : `L${x} ${y}`)
      );
    })
    .join('');

import { TOY_SIZE } from '../constants/sizes';
import type { Size } from '../types/geometry';
import { range } from '../utils/lists';

const share = (length: number, parts: number, gap: number) =>
  Math.floor((length - gap * (parts - 1)) / parts);

/** The largest square cells, up to `most`, that fit `count` in the area. */
export function fitGrid(count: number, area: Size, gap: number, most: number) {
  // Among big cells, full rows are worth a little size.
  const worth = (grid: { columns: number; cell: number }) =>
    grid.cell *
    (grid.cell >= TOY_SIZE.main && count % grid.columns === 0 ? 1.25 : 1);
  const { columns, cell } = range(Math.max(1, count))
    .map(index => ({
      columns: index + 1,
      cell: Math.min(
        share(area.width, index + 1, gap),
        share(area.height, Math.ceil(count / (index + 1)), gap),
      ),
    }))
    .reduce((best, next) => (worth(next) > worth(best) ? next : best));
  return { columns, cell: Math.min(cell, most) };
}

/** How many cells of at least `least` fit in the area. */
export function gridCapacity(area: Size, gap: number, least: number) {
  const along = (length: number) =>
    Math.max(1, Math.floor((length + gap) / (least + gap)));
  return along(area.width) * along(area.height);
}

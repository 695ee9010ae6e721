import fc from 'fast-check';
import { anyStage } from '../../test/unit/arbitraries';
import { fitGrid, gridCapacity } from './grid';

test('one to twelve icons fit any stage at 96 pt or more', () => {
  fc.assert(
    fc.property(anyStage, fc.integer({ min: 1, max: 12 }), (stage, count) => {
      const { columns, cell } = fitGrid(count, stage, 8, Infinity);
      expect(cell).toBeGreaterThanOrEqual(96);
      expect(columns * (cell + 8) - 8).toBeLessThanOrEqual(stage.width);
      expect(Math.ceil(count / columns) * (cell + 8) - 8).toBeLessThanOrEqual(
        stage.height,
      );
    }),
  );
});

test('a full page keeps its cells at the least size asked for', () => {
  fc.assert(
    fc.property(anyStage, fc.integer({ min: 64, max: 200 }), (stage, least) => {
      expect(
        fitGrid(gridCapacity(stage, 8, least), stage, 8, Infinity).cell,
      ).toBeGreaterThanOrEqual(least);
    }),
  );
});

import fc from 'fast-check';
import { anyRandom, anyStage } from '../../test/unit/arbitraries';
import { drag, drop, grab, layBoard, piecesLeft, type Board } from './board';

const board = layBoard({ width: 360, height: 700 }, 3, 3, () => 0.5);
const pieceOf = (from: Board, id: number) =>
  from.pieces.find(piece => piece.id === id)!;

test('a piece snaps in from half its width away, and otherwise stays where it fell', () => {
  const { at, home } = pieceOf(board, 0);
  const dropAt = (x: number) =>
    pieceOf(drop(drag(grab(board, 7, at), 7, { x, y: home.y }), 7), 0);
  expect(dropAt(home.x + board.pieceSize.width / 2)).toMatchObject({
    placed: true,
    at: home,
  });
  expect(dropAt(200)).toMatchObject({
    placed: false,
    at: { x: 200, y: home.y },
  });
});

test('whatever five fingers do, pieces stay in reach, placed ones stay put, and none is left held', () => {
  const move = fc.record({
    act: fc.constantFrom(grab, drag, drag, drop),
    finger: fc.nat(4),
    x: fc.integer({ min: -50, max: 700 }),
    y: fc.integer({ min: -50, max: 900 }),
  });
  fc.assert(
    fc.property(
      anyStage,
      anyRandom,
      fc.array(move, { maxLength: 150, size: 'max' }),
      (stage, random, moves) => {
        let now = layBoard(stage, 3, 3, random);
        expect(now.pieceSize.width).toBeGreaterThanOrEqual(64);
        for (const { act, finger, ...point } of moves) {
          const next = act(now, finger, point);
          expect(piecesLeft(next)).toBeLessThanOrEqual(piecesLeft(now));
          now = next;
        }
        for (const { at, grip } of [0, 1, 2, 3, 4].reduce(drop, now).pieces) {
          expect(grip).toBeNull();
          expect(Math.min(at.x, at.y)).toBeGreaterThanOrEqual(0);
          expect(at.x + now.pieceSize.width).toBeLessThanOrEqual(stage.width);
          expect(at.y + now.pieceSize.height).toBeLessThanOrEqual(stage.height);
        }
      },
    ),
    { numRuns: 40 },
  );
});

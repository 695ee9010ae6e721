import fc from 'fast-check';
import { anyRandom } from '../../../test/unit/arbitraries';
import { allPaired, deal, turnCard } from './cards';

test('rounds grow from four pairs to eight, and stay there', () => {
  expect(
    [0, 1, 2, 3, 4, 9].map(round => deal(round, () => 0).cards.length / 2),
  ).toEqual([4, 5, 6, 7, 8, 8]);
});

test('the same card twice is not a pair', () => {
  expect(
    [0, 0].reduce(
      turnCard,
      deal(0, () => 0),
    ),
  ).toMatchObject({ turned: [0], paired: [] });
});

test('after any tapping, at most two cards are turned and the round can still be finished', () => {
  fc.assert(
    fc.property(
      fc.nat(6),
      anyRandom,
      fc.array(fc.nat(15)),
      (round, random, taps) => {
        const table = taps.reduce(turnCard, deal(round, random));
        expect(table.turned.length).toBeLessThanOrEqual(2);
        const pairs = table.cards.flatMap(face => [
          table.cards.indexOf(face),
          table.cards.lastIndexOf(face),
        ]);
        expect(allPaired([...pairs, ...pairs].reduce(turnCard, table))).toBe(
          true,
        );
      },
    ),
  );
});

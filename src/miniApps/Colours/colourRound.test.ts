import fc from 'fast-check';
import { anyRandom } from '../../../test/unit/arbitraries';
import { range } from '../../utils/lists';
import { colourRound } from './colourRound';

test('eight rounds ask for all eight colours, each among four different ones', () => {
  fc.assert(
    fc.property(fc.nat(100), anyRandom, (first, random) => {
      const rounds = range(8).map(turn => colourRound(first + turn, random));
      expect(new Set(rounds.map(round => round.wanted)).size).toBe(8);
      for (const { wanted, choices } of rounds) {
        expect(choices).toContain(wanted);
        expect(new Set(choices).size).toBe(4);
      }
    }),
  );
});

import fc from 'fast-check';
import { MINI_APP_IDS } from '../constants/miniApps';
import { toggleMiniApp } from './settings';

test('a toggle flips one mini-app and keeps the order, unless it is the last one on', () => {
  const someApps = fc.subarray([...MINI_APP_IDS], { minLength: 1 });
  fc.assert(
    fc.property(someApps, fc.constantFrom(...MINI_APP_IDS), (enabled, id) => {
      fc.pre(enabled.join() !== id);
      const next = toggleMiniApp(enabled, id)!;
      expect(next.includes(id)).toBe(!enabled.includes(id));
      expect(toggleMiniApp(next, id)).toEqual(enabled);
    }),
  );
  expect(toggleMiniApp(['music'], 'music')).toBeNull();
});

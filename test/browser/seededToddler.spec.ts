import fc from 'fast-check';
import { MINI_APP_IDS } from '../../src/constants/miniApps';
import { heldControls, playersHeld } from '../support/probes';
import { expect, test } from '../support/test';

const MOVES = 2000;

const anyMove = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      ...'tap tap tap tap tap tap drag drag drag hold hold hold cancel'.split(
        ' ',
      ),
    ),
    // Finger 0 is the test's own, for finding the way back.
    finger: fc.integer({ min: 1, max: 5 }),
    from: fc.record({ x: fc.nat(389), y: fc.nat(843) }),
    to: fc.record({ x: fc.nat(389), y: fc.nat(843) }),
  }),
);

for (const [seed, id] of MINI_APP_IDS.entries()) {
  test(`a seeded toddler cannot break ${id}`, async ({ phone, page, hand }) => {
    await (id === 'photos'
      ? phone.installWith(
          ['clip.mp4', 'no-audio.mp4', 'photo.jpg', 'clip.mp4'].map(
            name => `test/fixtures/${name}`,
          ),
        )
      : phone.install());
    await phone.handOver();
    await phone.open(id);

    async function comeBack() {
      // A lone finger that lingers on the corner does open the check, which a toddler cannot pass.
      if (await phone.the('gate').isVisible()) {
        await hand.liftAll();
        await phone.tap('back');
      }
      await phone.wait(450);
      if (await phone.the('play-home').isVisible()) {
        await phone.open(id);
      } else if (await phone.the(`screen-${id}`).isHidden()) {
        await phone.goHome();
        await phone.open(id);
      }
    }

    const moves = fc.sample(anyMove, {
      seed,
      numRuns: Math.ceil(MOVES / MINI_APP_IDS.length),
    });
    for (const [turn, { kind, finger, from, to }] of moves.entries()) {
      if (hand.fingers.has(finger)) {
        await hand.up(finger);
      }
      await hand.down(from, finger);
      if (kind === 'drag') {
        await hand.slide(to, finger, 2);
      }
      if (kind !== 'hold') {
        await (kind === 'cancel' ? hand.cancel() : hand.up(finger));
      }
      if (turn % 8 === 0) {
        await expect(phone.the('battery')).toBeInViewport({ ratio: 1 });
        await comeBack();
      }
    }

    await hand.liftAll();
    await expect.poll(() => heldControls(page)).toEqual([]);
    await comeBack();
    await phone.goHome();
    await expect.poll(() => playersHeld(page)).toBe(0);
    await expect(page.locator('video')).toHaveCount(0);
  });
}

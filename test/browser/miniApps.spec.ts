import { range } from '../../src/utils/lists';
import { pointIn } from '../support/Hand';
import type { Phone } from '../support/Phone';
import {
  hueAt,
  playersHeld,
  soundsAudible,
  soundsPlayed,
  storedFiles,
} from '../support/probes';
import { expect, test } from '../support/test';

const hears = ({ page }: Phone, sound: string) =>
  expect
    .poll(async () => (await soundsPlayed(page)).slice(-2), { intervals: [20] })
    .toContain(sound);

/** A finished round waits, however long, until the child asks. */
async function askForAnother(phone: Phone) {
  await phone.sees('again');
  await phone.wait(10_000);
  await phone.tap('again');
  await phone.lacks('again');
  await phone.wait(420);
}

test('Pretend Calls: each friend rings, talks in their own voice, and hangs up', async ({
  phone,
  page,
}) => {
  await phone.play('calls');
  for (const friend of ['bear', 'rabbit', 'fox', 'panda']) {
    await phone.arrive(`call-${friend}`);
    await phone.tap(`call-${friend}`);
    await hears(phone, 'ring');
    await phone.wait(2400);
    await expect.poll(() => soundsAudible(page)).toEqual([`voice_${friend}`]);
    const mouth = await phone.the('mouth').boundingBox();
    await expect
      .poll(() => phone.the('mouth').boundingBox())
      .not.toEqual(mouth);
    await phone.tap('hang-up');
    await expect.poll(() => soundsAudible(page)).toEqual([]);
  }
});

test('the background, the gate, leaving and sleep each stop a voice', async ({
  phone,
  page,
}) => {
  await phone.play('calls');
  for (const [stop, resume] of phone.waysToStop('calls')) {
    if (await phone.the('call-fox').isVisible()) {
      await phone.tap('call-fox');
    }
    await phone.arrive('hang-up');
    await expect.poll(() => soundsAudible(page)).toHaveLength(1);
    await stop();
    await expect.poll(() => playersHeld(page)).toBe(0);
    expect(await soundsAudible(page)).toEqual([]);
    await resume?.();
  }
});

test('Doodle: a dot, two fingers at once, the eraser, keep and clear', async ({
  phone,
  page,
  hand,
}) => {
  await phone.play('doodle');
  const paper = phone.the('paper');
  const shows = (across: number, down: number, hue: string) =>
    expect.poll(() => hueAt(paper, across, down)).toBe(hue);
  await phone.tap('paper');
  await shows(0.5, 0.5, 'blue');

  await phone.tap('tool-red');
  await hand.down(await pointIn(paper, 0.2, 0.2), 0);
  await hand.down(await pointIn(paper, 0.8, 0.2), 1);
  await hand.slide(await pointIn(paper, 0.2, 0.8), 0);
  await hand.slide(await pointIn(paper, 0.8, 0.8), 1);
  await hand.liftAll();
  await shows(0.2, 0.6, 'red');
  await shows(0.8, 0.6, 'red');
  await shows(0.5, 0.2, 'none');

  await phone.tap('tool-eraser');
  await hand.tap(await pointIn(paper, 0.2, 0.6));
  await shows(0.2, 0.6, 'none');

  await phone.tap('doodle-keep');
  await phone.sees('glimpse');
  await phone.wait(2000);
  await phone.tap('doodle-keep');
  await phone.tap('doodle-clear');
  await shows(0.5, 0.5, 'none');
  await phone.goHome();
  await phone.open('photos');
  await expect
    .poll(() => hueAt(phone.the('gallery-tile'), 0.5, 0.5))
    .toBe('blue');
  expect(await storedFiles(page)).toHaveLength(2);
});

test('Matching: four pairs, then five', async ({ phone }) => {
  await phone.play('matching');
  await phone.stopClock();
  const cards = phone.the('card');
  const seen = new Map<string | null, number>();
  for (const index of range(8)) {
    await phone.tap('card', index);
    await expect(cards.nth(index)).not.toHaveAttribute(
      'aria-label',
      'Hidden card',
    );
    const face = await cards.nth(index).getAttribute('aria-label');
    if (seen.has(face)) {
      await phone.tap('card', seen.get(face));
      await phone.tap('card', index);
    }
    seen.set(face, index);
  }
  await askForAnother(phone);
  await expect(cards).toHaveCount(10);
});

for (const [id, rounds] of [
  ['puzzles', [4, 6, 9]],
  ['shapes', [4]],
] as const) {
  test(`${id}: rounds of ${rounds} pieces are dragged home`, async ({
    phone,
    page,
    hand,
  }) => {
    await phone.play(id);
    for (const pieces of rounds) {
      await expect(page.getByTestId(/^piece-/)).toHaveCount(pieces);
      const heard = await soundsPlayed(page);
      await hand.drag(phone.the('piece-0'), phone.the('home-3'));
      expect(await soundsPlayed(page)).toEqual(heard);
      for (const piece of range(pieces)) {
        await hand.drag(
          phone.the(`piece-${piece}`),
          await pointIn(phone.the(`home-${piece}`), 0.75, 0.7),
        );
      }
      await hears(phone, 'chime');
      await askForAnother(phone);
    }
  });
}

test('Letters: A to Z, each heard and shown', async ({ phone }) => {
  await phone.play('letters');
  for (const [index, letter] of [...'abcdefghijklmnopqrstuvwxyz'].entries()) {
    await phone.tap(`letter-${letter}`);
    await hears(phone, `letter_${letter}`);
    await expect(phone.the('letter-easel')).toHaveAccessibleName(
      new RegExp(`^${letter} for ${letter}`, 'i'),
    );
    if (index % 9 === 8) {
      await phone.tap('letters-next');
      await phone.lacks(`letter-${letter}`);
    }
  }
});

test('Numbers: one to ten things, each counted once, in any order', async ({
  phone,
}) => {
  await phone.play('numbers');
  for (let total = 1; total <= 10; total++) {
    await phone.tap('countable', total - 1);
    for (let count = 1; count <= total; count++) {
      await phone.tap('countable', total - count);
      await hears(phone, `number_${count}`);
    }
    await expect(phone.the('tally')).toHaveText(String(total));
    await askForAnother(phone);
  }
});

test('home works the moment that a round is finished, and the next round does not', async ({
  phone,
}) => {
  await phone.play('numbers');
  await phone.stopClock();
  await phone.tap('countable');
  await phone.sees('again');
  await phone.goHome();
  await phone.open('numbers');
  await phone.tap('countable');
  await phone.tap('again');
  await phone.wait(1000);
  await expect(phone.the('tally')).toHaveText('1');
});

test('Colours: another colour only asks again, and the named one finishes the round', async ({
  phone,
  page,
}) => {
  await phone.play('colours');
  for (const wanted of ['red', 'green']) {
    await hears(phone, `colour_${wanted}`);
    expect(await hueAt(phone.the('colour-wanted'), 0.7, 0.5)).toBe(wanted);
    await phone.hand.tap(
      page.getByTestId(new RegExp(`^colour-(?!wanted|${wanted})`)).first(),
    );
    await phone.lacks('again');
    await phone.tap(`colour-${wanted}`);
    await askForAnother(phone);
  }
});

test('Animals: each has its own sound, and they never pile up', async ({
  phone,
  page,
}) => {
  await phone.play('animals');
  for (const animal of [
    'cow',
    'sheep',
    'horse',
    'dog',
    'cat',
    'duck',
    'rooster',
    'owl',
    'bird',
  ]) {
    await phone.tap(`animal-${animal}`);
    await hears(phone, `animal_${animal}`);
    expect((await soundsAudible(page)).length).toBeLessThanOrEqual(1);
  }
});

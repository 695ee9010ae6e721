import { expect, test } from '../support/test';
import { tourAsChild } from '../support/tour';

const SCREENS = [
  { width: 320, height: 568, top: 20, bottom: 0 },
  { width: 360, height: 640, top: 32, bottom: 0 },
  { width: 390, height: 844, top: 59, bottom: 34 },
  { width: 820, height: 1180, top: 24, bottom: 20 },
];

function layoutFaults({
  width,
  height,
  top,
  bottom,
}: (typeof SCREENS)[number]) {
  const controls = [
    ...document.querySelectorAll<HTMLElement>(
      '#app :is([role=button], [role=slider], [role=progressbar])',
    ),
  ]
    .filter(control => control.checkVisibility())
    .map(control => ({
      id: control.dataset.testid!,
      box: control.getBoundingClientRect(),
    }));

  return controls.flatMap(({ id, box }, index) => {
    const least = /^(mini-app|go-home|shutter|video-toggle|pad|hang-up)/.test(
      id,
    )
      ? 96
      : 64;
    const covered = controls
      .slice(index + 1)
      .filter(
        ({ box: other }) =>
          Math.min(box.right, other.right) - Math.max(box.left, other.left) >
            0.5 &&
          Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) >
            0.5,
      );
    return [
      id !== 'battery' &&
        Math.min(box.width, box.height) < least &&
        `${id} is under ${least} pt`,
      (box.left < 0 ||
        box.right > width ||
        box.top < top ||
        box.bottom > height - Math.max(bottom, 24)) &&
        `${id} is off the safe area`,
      ...covered.map(other => `${id} overlaps ${other.id}`),
    ].filter(Boolean);
  });
}

for (const screen of SCREENS) {
  const { width, height, ...insets } = screen;
  test(`every child screen fits ${width} x ${height}, clear of the notch`, async ({
    phone,
    page,
    hand,
  }) => {
    await page.setViewportSize({ width, height });
    await hand.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await tourAsChild(phone, async name =>
      expect.soft(await page.evaluate(layoutFaults, screen), name).toEqual([]),
    );
  });
}

import AxeBuilder from '@axe-core/playwright';
import { doubleTextSize } from '../support/largeText';
import { expect, test } from '../support/test';
import { tourAsParent } from '../support/tour';

function layoutFaults() {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(element =>
      element.checkVisibility(),
    );
  const clipped = shown('[dir=auto], [role=button]').filter(text => {
    const [box, parent] = [text, text.parentElement!].map(element =>
      element.getBoundingClientRect(),
    );
    return (
      box.left < 0 ||
      box.right > innerWidth ||
      box.bottom > parent.bottom + 1 ||
      text.scrollWidth > text.clientWidth + 1
    );
  });
  const small = shown('[role=button], [role=switch], [role=radio]').filter(
    control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  return [...clipped, ...small].map(
    element => element.textContent || element.ariaLabel,
  );
}

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} at 320 pt`, () => {
    test.use({ colorScheme });

    test('parent screens fit, with no serious axe finding', async ({
      phone,
      page,
    }) => {
      await tourAsParent(phone, async name => {
        await phone.wait(500);
        await phone.rendered();
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect
          .soft([...serious, ...(await page.evaluate(layoutFaults))], name)
          .toEqual([]);
      });
    });

    test('parent screens hold at 200% text size', async ({ phone, page }) => {
      await tourAsParent(phone, async name => {
        await doubleTextSize(page);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
      });
    });
  });
}

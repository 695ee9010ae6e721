import type { Page } from '@playwright/test';
import { LARGEST_GROWN_TEXT } from '../../src/constants/typography';

/** A browser has no system text size, so this grows text as a phone set to 200% does. Text in drawings is fixed. */
export const doubleTextSize = (page: Page) =>
  page.evaluate(largest => {
    for (const text of document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([data-grown], [aria-hidden] *)',
    )) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const factor = `clamp(1, ${largest / parseFloat(fontSize)}, 2)`;
      text.style.fontSize = `calc(${factor} * ${fontSize})`;
      text.style.lineHeight = `calc(${factor} * ${lineHeight})`;
      text.dataset.grown = '';
    }
  }, LARGEST_GROWN_TEXT);

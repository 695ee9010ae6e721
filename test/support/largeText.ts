/**
 * Runs in the page. A browser has no system text size, so this doubles every
 * text's own, except in drawings, where the app fixes it.
 */
export function doubleTextSize() {
  for (const text of document.querySelectorAll<HTMLElement>(
    '[dir=auto]:not([data-doubled], [aria-hidden] *)',
  )) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.fontSize = `calc(2 * ${fontSize})`;
    text.style.lineHeight = `calc(2 * ${lineHeight})`;
    text.dataset.doubled = '';
  }
}

import { offerToPicker } from '../standIns/webPicker';

const urls = import.meta.glob<string>('./samples/*', { import: 'default' });

/** Presses Family Media's own button, so the samples take the ordinary way in. False if it is not on screen. */
export async function addSamples() {
  const button = document.querySelector<HTMLElement>(
    '[data-testid="import-media"]',
  );
  if (!button) {
    return false;
  }
  const files = Object.entries(urls).map(
    async ([path, url]) =>
      new File(
        [await (await fetch(await url())).blob()],
        path.replace('./samples/', ''),
      ),
  );
  offerToPicker(await Promise.all(files));
  button.click();
  return true;
}

import type { Locator, Page } from '@playwright/test';
import type { soundLog } from '../../dev/web/standIns/webSound';
import type { sink } from '../../dev/web/webServices';
import type { AppServices } from '../../src/services/AppServices';
import { pointIn } from './Hand';

declare global {
  interface Window {
    preview: {
      services: AppServices;
      sink: typeof sink;
      soundLog: typeof soundLog;
    };
  }
}

export const soundsPlayed = (page: Page) =>
  page.evaluate(() => window.preview.soundLog.played);

export const soundsAudible = (page: Page) =>
  page.evaluate(() =>
    [...window.preview.soundLog.audible].map(sound => sound.name),
  );

export const playersHeld = (page: Page) =>
  page.evaluate(() => window.preview.soundLog.playersHeld);

export const eventsSent = (page: Page) =>
  page.evaluate(() =>
    window.preview.sink.received.flatMap(batch => batch.events),
  );

export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('media');
    return Array.fromAsync(folder.keys());
  });

/** Reads a record straight from the browser's database, after replacing it if `text` is given. */
export const storedText = (page: Page, key: string, text?: string) =>
  page.evaluate(
    ([name, value]) =>
      new Promise<string | undefined>(resolve => {
        const opening = indexedDB.open('tuckaphone');
        opening.onsuccess = () => {
          const entries = opening.result
            .transaction('entries', 'readwrite')
            .objectStore('entries');
          if (value !== undefined) {
            entries.put(value, name);
          }
          const reading = entries.get(name!);
          entries.transaction.oncomplete = () => resolve(reading.result);
        };
      }),
    [key, text],
  );

export const breakSaving = (page: Page) =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });

/** The different colours in a screenshot, as `[red, green, blue]`. */
export const coloursIn = (page: Page, png: Buffer) =>
  page.evaluate(async base64 => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const pen = new OffscreenCanvas(image.width, image.height).getContext(
      '2d',
    )!;
    pen.drawImage(image, 0, 0);
    const pixels = new Set(
      new Uint32Array(
        pen.getImageData(0, 0, image.width, image.height).data.buffer,
      ),
    );
    return [...pixels].map(pixel => [
      ...new Uint8Array(Uint32Array.of(pixel).buffer, 0, 3),
    ]);
  }, png.toString('base64'));

export async function colourAt(target: Locator, across: number, down: number) {
  const clip = {
    ...(await pointIn(target, across, down)),
    width: 1,
    height: 1,
  };
  return (
    await coloursIn(target.page(), await target.page().screenshot({ clip }))
  )[0];
}

export async function hueAt(target: Locator, across: number, down: number) {
  const rgb = await colourAt(target, across, down);
  return Math.max(...rgb) - Math.min(...rgb) < 60
    ? 'none'
    : ['red', 'green', 'blue'][rgb.indexOf(Math.max(...rgb))];
}

/** The test ids of the child controls that are showing a press. */
export const heldControls = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[role=button], [role=button] > div',
      ),
    ]
      .filter(control =>
        /^matrix\((0\.94|1\.06), /.test(getComputedStyle(control).transform),
      )
      .map(
        control =>
          control.closest<HTMLElement>('[role=button]')!.dataset.testid,
      ),
  );

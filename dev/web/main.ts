import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { FONT } from '../../src/constants/typography';

const fontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

async function loadFont(name: string) {
  const url = fontUrls[`../../src/assets/fonts/${name}.ttf`];
  document.fonts.add(await new FontFace(name, `url(${url})`).load());
}

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Object.values(FONT).map(loadFont),
]);

// A flick of the slider would otherwise start a fling, and Chromium spends the next tap on stopping it.
document.addEventListener(
  'touchmove',
  event => {
    if (
      event.cancelable &&
      (event.target as Element).closest('[role=slider]')
    ) {
      event.preventDefault();
    }
  },
  { passive: false },
);

// Skia reads CanvasKit as it is imported.
await import('./mount');

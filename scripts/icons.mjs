// Draws the app icons and launch pictures from the mascot.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Tuckaphone/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ICON_BACKGROUND = '#514A9D';
const MASCOT_SCREEN = '#FFF8EA';

const { viewBox, body, faces } = JSON.parse(
  readFileSync('src/assets/mascot.json', 'utf8'),
);
const dozing = body + faces.dozing;

/** Pictures are 100 units square, so `height` is a percentage. */
const centred = (shapes, height) =>
  `<svg y="${(100 - height) / 2}" width="100" height="${height}" viewBox="${viewBox}">${shapes}</svg>`;

const square = attributes => `<rect width="100" height="100" ${attributes}/>`;

const storeIcon = square(`fill="${ICON_BACKGROUND}"`) + centred(dozing, 78);

/** Keeps the mascot inside the circle that every launcher mask leaves whole. */
const ADAPTIVE_HEIGHT = 52;

/** A themed icon has only alpha, so the screen is cut out around the face. */
const stencil = dozing.replace(/#[0-9A-F]{6}/g, colour =>
  colour === MASCOT_SCREEN ? 'black' : 'white',
);
const monochrome =
  `<mask id="stencil">${centred(stencil, ADAPTIVE_HEIGHT)}</mask>` +
  square('mask="url(#stencil)"');

const LAUNCH_MASCOT_POINTS = 96;
/** The canvas that Android 12 expects of a splash icon. */
const SPLASH_POINTS = 288;
const dim = points =>
  `<g opacity="0.3">${centred(dozing, (100 * LAUNCH_MASCOT_POINTS) / points)}</g>`;

const pictures = [
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, storeIcon],
  ...[2, 3].map(scale => [
    `${IOS}/LaunchMascot.imageset/mascot@${scale}x.png`,
    LAUNCH_MASCOT_POINTS * scale,
    dim(LAUNCH_MASCOT_POINTS),
  ]),
  [`${ANDROID}/ic_launcher-playstore.png`, 512, storeIcon],
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    [
      `${ANDROID}/res/mipmap-${density}/ic_launcher_foreground.png`,
      108 * scale,
      centred(dozing, ADAPTIVE_HEIGHT),
    ],
    [
      `${ANDROID}/res/mipmap-${density}/ic_launcher_monochrome.png`,
      108 * scale,
      monochrome,
    ],
    [
      `${ANDROID}/res/drawable-${density}/launch_mascot.png`,
      SPLASH_POINTS * scale,
      dim(SPLASH_POINTS),
    ],
  ]),
];

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage();
for (const [path, pixels, shapes] of pictures) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${shapes}</svg>`,
  );
  await page.screenshot({ path, omitBackground: shapes !== storeIcon });
}
await browser.close();
console.log(`Drew ${pictures.length} pictures.`);

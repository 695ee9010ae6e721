// Run by pictures.sh, in its temporary folder: node pictures.mjs <icons.json> <out.json>
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { mute } from './mute.mjs';
import { EMOJI, RECOLOURS } from './pictureSources.mjs';

const MAX_BYTES = 110_000;
const NOT_FLAT = /<(?!\/|(?:g|path|circle|ellipse|rect)\b)|\bid=|url\(|style=/;

const [iconsFile, outFile] = process.argv.slice(2);
const { icons } = JSON.parse(readFileSync(iconsFile, 'utf8'));

/** Paints each gradient in its first colour, because ids collide between pictures on the web. */
function flatten(body) {
  const firstStop = id => body.match(`id="${id}".*?stop-color="(#\\w+)"`)[1];
  return body
    .replace(/url\(#(\w+)\)/g, (_, id) => firstStop(id))
    .replace(/<defs>.*<\/defs>/, '');
}

function toEntry(file) {
  const body = readFileSync(`svg/${file}`, 'utf8').replace(
    /<\/?svg[^>]*>/g,
    '',
  );
  if (NOT_FLAT.test(body)) {
    throw new Error(`${file} holds more than flat shapes`);
  }
  return [basename(file, '.svg'), body];
}

cpSync(new URL('drawings', import.meta.url), 'svg', { recursive: true });
for (const [name, emoji] of Object.entries(EMOJI)) {
  const body = flatten(icons[emoji].body).replace(
    /#\w+/g,
    colour => RECOLOURS[name]?.[colour] ?? colour,
  );
  writeFileSync(`svg/${name}.svg`, `<svg viewBox="0 0 32 32">${body}</svg>`);
}

const files = readdirSync('svg').sort();
for (const file of files) {
  const svg = readFileSync(`svg/${file}`, 'utf8');
  writeFileSync(`svg/${file}`, svg.replace(/#\w{6}/g, mute));
}
execFileSync('npx', [
  '--yes',
  'svgo@4.1.0',
  '--multipass',
  '--precision=2',
  '--folder=svg',
]);

const json = `${JSON.stringify(Object.fromEntries(files.map(toEntry)), null, 2)}\n`;
if (json.length > MAX_BYTES) {
  throw new Error(
    `The pictures take ${json.length} bytes; the budget is ${MAX_BYTES}`,
  );
}
writeFileSync(outFile, json);

// Remakes the dev panel's sample clips and photos from the app's own pictures. Needs ffmpeg with librsvg.
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const OUT = 'dev/web/panel/samples';
const pictures = JSON.parse(readFileSync('src/assets/pictures.json', 'utf8'));
const work = mkdtempSync(join(tmpdir(), 'samples-'));

const SAMPLES = [
  {
    file: 'sailing.mp4',
    size: [640, 480],
    star: 'sailboat',
    sky: '#FAEEBE',
    ground: '#8FBFE8',
    sound: 'animal_duck',
  },
  {
    file: 'dog-walk.mp4',
    size: [480, 640],
    star: 'dog',
    sky: '#D4E7F7',
    ground: '#8CC894',
    sound: 'animal_bird',
  },
  {
    file: 'pony.jpg',
    size: [800, 600],
    star: 'horse',
    sky: '#FADCE9',
    ground: '#8CC894',
  },
  {
    file: 'our-house.jpg',
    size: [600, 800],
    star: 'house',
    sky: '#E2DCF8',
    ground: '#B5D99C',
  },
];

function svg(name, width, height, body) {
  const path = join(work, `${name}.svg`);
  writeFileSync(
    path,
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );
  return path;
}

const place = (name, x, y, size) =>
  `<g transform="translate(${x} ${y}) scale(${size / 32})">${pictures[name]}</g>`;

mkdirSync(OUT, { recursive: true });
for (const { file, size, star, sky, ground, sound } of SAMPLES) {
  const [width, height] = size;
  const scenery = `<rect width="100%" height="100%" fill="${sky}"/><rect y="66%" width="100%" height="34%" fill="${ground}"/>`;
  const back = svg(
    'back',
    width,
    height,
    scenery + place('sun', 30, 30, 120) + place('cloud', width - 190, 30, 150),
  );
  const front = svg('front', 256, 256, place(star, 0, 0, 256));
  const making = sound
    ? `-i src/assets/sounds/${sound}.m4a -t 12 -pix_fmt yuv420p -crf 32 -g 24 -b:a 24k -movflags +faststart -filter_complex [0]loop=-1:1,setpts=N/24/TB,fps=24[b];[b][1]overlay=(W-w)*(0.62-t/20):H*0.74-h+8*sin(t*3);[2]apad`
    : '-frames:v 1 -q:v 4 -filter_complex overlay=(W-w)/2:H*0.74-h';
  execFileSync('ffmpeg', [
    '-loglevel',
    'error',
    '-y',
    '-i',
    back,
    '-i',
    front,
    ...making.split(' '),
    join(OUT, file),
  ]);
}
rmSync(work, { recursive: true });

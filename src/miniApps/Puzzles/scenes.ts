import { PICTURES, type PictureName } from '../../components/Picture/Picture';
import { HUES, TOY } from '../../constants/palette';

export const SCENE_SIDE = 96;

type Placing = [picture: PictureName, x: number, y: number, size: number];

/** A sky over a rolling ground, with something to recognise in every ninth. */
const scene = (sky: string, ground: string, placings: Placing[]) =>
  `<path d="M0 0h96v96H0z" fill="${sky}"/><path d="M0 62q24-9 48-1t48-2v37H0z" fill="${ground}"/>` +
  placings
    .map(
      ([name, x, y, size]) =>
        `<g transform="translate(${x} ${y}) scale(${size / 32})">${PICTURES[name]}</g>`,
    )
    .join('');

export const SCENES = [
  scene(HUES.blue.pastel, HUES.green.full, [
    ['sun', 3, 3, 27],
    ['bird', 38, 4, 18],
    ['cloud', 66, 3, 27],
    ['tree', 0, 34, 32],
    ['house', 28, 24, 46],
    ['butterfly', 74, 36, 19],
    ['tulip', 6, 70, 22],
    ['cat', 37, 70, 23],
    ['ball', 71, 72, 19],
  ]),
  scene(HUES.yellow.pastel, HUES.blue.pastel, [
    ['rainbow', 0, 0, 32],
    ['kite', 38, 1, 20],
    ['sun', 67, 3, 26],
    ['duck', 3, 42, 22],
    ['sailboat', 26, 21, 46],
    ['bird', 74, 35, 18],
    ['fish', 5, 70, 22],
    ['whale', 33, 67, 28],
    ['ball', 71, 70, 20],
  ]),
  scene(TOY.ink, HUES.purple.full, [
    ['moon', 3, 3, 27],
    ['kite', 38, 2, 19],
    ['star', 72, 7, 19],
    ['cloud', 2, 34, 24],
    ['rocket', 26, 20, 46],
    ['balloon', 73, 35, 21],
    ['house', 3, 66, 27],
    ['car', 36, 68, 25],
    ['owl', 68, 66, 26],
  ]),
  scene(HUES.pink.pastel, HUES.green.pastel, [
    ['balloon', 3, 3, 27],
    ['butterfly', 38, 5, 20],
    ['sun', 67, 3, 26],
    ['rooster', 2, 38, 24],
    ['horse', 26, 26, 44],
    ['tree', 68, 33, 29],
    ['pig', 4, 69, 24],
    ['basket', 37, 71, 22],
    ['strawberry', 70, 70, 21],
  ]),
];

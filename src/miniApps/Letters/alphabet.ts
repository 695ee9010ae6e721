import type { PictureName } from '../../components/Picture/Picture';

export const OBJECTS = {
  a: 'apple',
  b: 'ball',
  c: 'cat',
  d: 'dog',
  e: 'egg',
  f: 'fish',
  g: 'grapes',
  h: 'house',
  i: 'iceCream',
  j: 'juice',
  k: 'kite',
  l: 'leaf',
  m: 'moon',
  n: 'nest',
  o: 'orange',
  p: 'pig',
  q: 'queen',
  r: 'rainbow',
  s: 'sun',
  t: 'tree',
  u: 'umbrella',
  v: 'violin',
  w: 'whale',
  x: 'xylophone',
  y: 'yoyo',
  z: 'zebra',
} satisfies Record<string, PictureName>;

export const ALPHABET = Object.keys(OBJECTS) as (keyof typeof OBJECTS)[];

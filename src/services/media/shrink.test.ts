/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from '@shopify/react-native-skia';
import { JPEG } from '../../../test/unit/memoryPhone';
import { shrink } from './shrink';

/** An EXIF block whose one tag says "turn a quarter clockwise". */
const SIDEWAYS = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function sizeOf(base64: string) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
  return [image.width(), image.height()];
}

test('a picture is shrunk to its longest edge, and never enlarged', () => {
  expect(shrink(JPEG, jpeg => [jpeg(160), jpeg(2048)].map(sizeOf))).toEqual([
    [160, 120],
    [320, 240],
  ]);
});

test('a photo stored on its side comes out upright, with no EXIF left', () => {
  const plain = Buffer.from(JPEG, 'base64');
  const tagged = Buffer.concat([
    plain.subarray(0, 2),
    SIDEWAYS,
    plain.subarray(2),
  ]);
  const kept = shrink(tagged.toString('base64'), jpeg => jpeg(2048))!;
  expect(sizeOf(kept)).toEqual([240, 320]);
  expect(Buffer.from(kept, 'base64').includes('Exif')).toBe(false);
});

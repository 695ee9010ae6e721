import fc from 'fast-check';
import { containerOf, itemNamed, namesFor, readListing } from './mediaNames';

test('a name gives back the item that it was made for, whatever the source file was called', () => {
  const origin = fc.record({
    source: fc.constantFrom('child_camera', 'doodle', 'family_import'),
    createdAt: fc.maxSafeNat(),
    id: fc.uuid(),
  });
  fc.assert(
    fc.property(
      origin,
      fc.option(fc.nat(180)),
      fc.string(),
      (made, durationSec, extension) => {
        const names = namesFor(
          made,
          durationSec === null
            ? undefined
            : { durationSec, container: containerOf(extension) },
        );
        expect(names.filePath).toMatch(/^[\w.-]+$/);
        expect(itemNamed(names.filePath, () => 1)).toMatchObject({
          ...made,
          ...names,
          durationSec,
        });
      },
    ),
  );
});

test('format version 1 opens, and names it does not know are left alone', () => {
  const { items, leftovers } = readListing(
    new Map([
      ['v1.doodle.1000.0a-1.photo.jpg', 30],
      ['v1.doodle.1000.0a-1.thumb.jpg', 3],
      ['v1.family_import.2000.0b-2.video-12500.mov', 900],
      ['v1.child_camera.3000.0c-3.thumb.jpg', 3],
      ['staged.0d-4.video.mp4', 70],
      ['v2.story.4000.0e-5.audio.m4a', 50],
      ['v2.story.4000.0e-5.thumb.jpg', 5],
    ]),
  );
  expect(items).toMatchObject([
    {
      id: '0b-2',
      source: 'family_import',
      type: 'video',
      durationSec: 12.5,
      createdAt: 2000,
    },
    {
      id: '0a-1',
      source: 'doodle',
      type: 'photo',
      durationSec: null,
      bytes: 33,
    },
  ]);
  expect(leftovers).toEqual([
    'v1.child_camera.3000.0c-3.thumb.jpg',
    'staged.0d-4.video.mp4',
  ]);
});

test('a capital extension keeps its container', () => {
  expect(containerOf('MOV')).toBe('mov');
});

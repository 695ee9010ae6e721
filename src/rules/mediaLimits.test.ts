import { noRoomFor, refusalForLength, refusalForSize } from './mediaLimits';

test.each([
  [0, undefined],
  [0.1, undefined],
  [180.999, undefined],
  [181, 'tooLong'],
  [Infinity, 'unplayable'],
  [NaN, 'unplayable'],
])('a video of %f s: %s', (seconds, cause) => {
  expect(refusalForLength(seconds)?.cause).toBe(cause);
});

test.each([
  [0, 'notDownloaded'],
  [200_000_000, undefined],
  [200_000_001, 'tooBig'],
])('a video of %i bytes: %s', (bytes, cause) => {
  expect(refusalForSize('video', bytes)?.cause).toBe(cause);
});

test('there is room up to 500 items, and while 100 MB stays free', () => {
  expect(noRoomFor(1000, 499, 100_001_000)).toBeNull();
  expect(noRoomFor(1001, 499, 100_001_000)).toBe('phoneFull');
  expect(noRoomFor(0, 500, Infinity)).toBe('libraryFull');
});

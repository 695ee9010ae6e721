import { videoPlayer } from './videoPlayer';

jest.useFakeTimers();

function playingVideo() {
  const player = videoPlayer(60);
  const seek = jest.fn();
  player.attach({ seek });
  player.send({ type: 'loaded', durationSec: 60 });
  player.send({ type: 'toggle' });
  return { player, seek };
}

afterEach(() => jest.clearAllTimers());

test('a surface that never acknowledges a seek is given a second, and then plays on', () => {
  const { player, seek } = playingVideo();
  player.send({ type: 'scrub', fraction: 0.5 });
  player.send({ type: 'release' });
  expect(seek.mock.calls.flat()).toEqual([
    { targetSec: 30, exact: false },
    { targetSec: 30, exact: true },
  ]);
  jest.advanceTimersByTime(1000);
  expect(player.current()).toMatchObject({ phase: 'playing', positionSec: 30 });
});

test('ten seconds of loading is a failure, however the child taps meanwhile', () => {
  const player = videoPlayer(60);
  player.attach({ seek: jest.fn() });
  jest.advanceTimersByTime(9999);
  player.send({ type: 'toggle' });
  expect(player.current().phase).toBe('loading');
  jest.advanceTimersByTime(1);
  expect(player.current().phase).toBe('failed');
});

test('a picture that stands still for ten seconds is a failure, and one that moves is not', () => {
  const { player } = playingVideo();
  for (const positionSec of [1, 2, 3, 3]) {
    jest.advanceTimersByTime(6000);
    expect(player.current().phase).toBe('playing');
    player.send({ type: 'progress', positionSec });
  }
  jest.advanceTimersByTime(4000);
  expect(player.current().phase).toBe('failed');
});

test('leaving with a seek pending leaves no timer to start it again', () => {
  const { player } = playingVideo();
  player.send({ type: 'scrub', fraction: 0.5 });
  player.attach(null);
  player.send({ type: 'release' });
  expect(jest.getTimerCount()).toBe(0);
});

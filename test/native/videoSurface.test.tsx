import { createRef } from 'react';
import type { SurfaceHandle } from '../../src/services/VideoSurface';
import type { SurfaceEvent } from '../../src/types/playback';
import { startPhone } from './fakes/phone';
import { PLATFORMS, type OS } from './fakes/platform';
import { nativeView, takesTouches } from './nativeView';

const URI = 'file:///media/clip.mp4';
const VIEW_TAG = 7;

function mountSurface(os: OS) {
  const { services, testing, native, reactNative } = startPhone(os);
  // The test renderer gives its views no native tags.
  Object.defineProperty(reactNative, 'findNodeHandle', {
    value: () => VIEW_TAG,
  });
  const handle = createRef<SurfaceHandle>();
  const events: SurfaceEvent[] = [];
  const surface = (playing: boolean, muted: boolean) => (
    <services.VideoSurface
      ref={handle}
      uri={URI}
      playing={playing}
      muted={muted}
      onEvent={event => events.push(event)}
    />
  );
  const view = testing.render(surface(false, false));
  const video = () => nativeView(view, 'RCTVideo');
  return {
    handle,
    events,
    video,
    seekCmd: native.VideoManager.seekCmd,
    playMuted: () => view.rerender(surface(true, true)),
    send: (name: string, nativeEvent: object = {}) =>
      video().props[name]?.({ nativeEvent }),
  };
}

describe.each(PLATFORMS)('the video surface on %s', os => {
  it('mounts paused, with no way to play outside the app', () => {
    const { video } = mountSurface(os);
    expect(video().props).toMatchObject({
      src: { uri: URI, isNetwork: false, isAsset: true },
      paused: true,
      resizeMode: 'contain',
      controls: false,
      repeat: false,
      playInBackground: false,
      playWhenInactive: false,
      allowsExternalPlayback: false,
      enterPictureInPictureOnLeave: false,
      showNotificationControls: false,
      progressUpdateInterval: 100,
    });
    expect(takesTouches(video())).toBe(false);
  });

  it('plays and mutes without loading the file again', () => {
    const { video, playMuted } = mountSurface(os);
    const { src } = video().props;
    playMuted();
    expect(video().props).toMatchObject({ paused: false, muted: true });
    expect(video().props.src).toBe(src);
  });

  it('seeks loosely or exactly', () => {
    const { handle, seekCmd } = mountSurface(os);
    handle.current?.seek({ targetSec: 3.2, exact: false });
    handle.current?.seek({ targetSec: 4.5, exact: true });
    expect(seekCmd.mock.calls).toEqual([
      [VIEW_TAG, 3.2, 500],
      [VIEW_TAG, 4.5, 0],
    ]);
  });

  it('is interrupted by unplugged headphones', () => {
    const { send, events } = mountSurface(os);
    send('onVideoAudioBecomingNoisy');
    expect(events).toEqual([{ type: 'interrupted' }]);
  });
});

it('follows iOS, which answers a replaced seek too, to the end', () => {
  const { send, events } = mountSurface('ios');
  send('onVideoLoadStart', { src: { uri: URI } });
  send('onVideoLoad', { duration: 30.03, currentTime: 0 });
  send('onReadyForDisplay');
  send('onVideoSeek', { currentTime: 0, seekTime: 8.1234 });
  send('onVideoSeek', { currentTime: 12, seekTime: 12.3456 });
  send('onVideoPlaybackStateChanged', { isPlaying: true, isSeeking: false });
  send('onVideoProgress', { currentTime: 30.03, playableDuration: 30.03 });
  send('onVideoEnd');
  send('onPlaybackRateChange', { playbackRate: 0 });
  expect(events).toEqual([
    { type: 'loaded', durationSec: 30.03 },
    { type: 'seeked', targetSec: 8.1234 },
    { type: 'seeked', targetSec: 12.3456 },
    { type: 'progress', positionSec: 30.03 },
    { type: 'ended' },
  ]);
});

it('follows Android, which answers one seek of a burst, in whole milliseconds', () => {
  const { send, events } = mountSurface('android');
  send('onVideoBuffer', { isBuffering: true });
  send('onReadyForDisplay');
  send('onVideoBuffer', { isBuffering: false });
  send('onVideoLoad', { duration: 30.03, currentTime: 0 });
  send('onVideoProgress', { currentTime: 0, playableDuration: 30.03 });
  send('onVideoBuffer', { isBuffering: true });
  send('onVideoSeek', { currentTime: 12.346, seekTime: 12.346 });
  send('onVideoBuffer', { isBuffering: false });
  expect(events).toEqual([
    { type: 'loaded', durationSec: 30.03 },
    { type: 'progress', positionSec: 0 },
    { type: 'seeked', targetSec: 12.346 },
  ]);
});

it('is interrupted when Android takes audio focus, not when it returns', () => {
  const { send, events } = mountSurface('android');
  send('onAudioFocusChanged', { hasAudioFocus: false });
  send('onAudioFocusChanged', { hasAudioFocus: true });
  expect(events).toEqual([{ type: 'interrupted' }]);
});

it.each([
  ['ios', { code: -11829, domain: 'AVFoundationErrorDomain' }],
  ['android', { errorCode: '23003', errorStackTrace: `at ${URI}` }],
] as const)('reports a failure on %s with none of its details', (os, error) => {
  const { send, events } = mountSurface(os);
  send('onVideoError', { error });
  expect(events).toEqual([{ type: 'failed' }]);
});

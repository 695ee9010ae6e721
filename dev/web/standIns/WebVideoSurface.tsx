import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  PROGRESS_EVERY_MS,
  type VideoSurfaceProps,
} from '../../../src/services/VideoSurface';
import { hasPicture, unload } from './videoElement';

const UNCROPPED = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

export function WebVideoSurface({
  ref,
  uri,
  playing,
  muted,
  onEvent,
}: VideoSurfaceProps) {
  const element = useRef<HTMLVideoElement>(null!);
  /** The last seek, for as long as the video has not moved from it. */
  const sought = useRef<number | null>(null);
  const report = useEffectEvent(onEvent);

  useImperativeHandle(
    ref,
    () => ({
      seek({ targetSec }) {
        // Every seek is exact here, and asking for the same one again would decode it all again.
        if (targetSec !== sought.current) {
          sought.current = targetSec;
          element.current.currentTime = targetSec;
        } else if (!element.current.seeking) {
          queueMicrotask(() => onEvent({ type: 'seeked', targetSec }));
        }
      },
    }),
    [onEvent],
  );

  useLayoutEffect(() => {
    const video = element.current;
    video.src = uri;
    return () => unload(video);
  }, [uri]);

  useLayoutEffect(() => {
    const video = element.current;
    if (playing) {
      sought.current = null;
      video.play().catch((error: DOMException) => {
        // AbortError is our own pause or unload, overtaking the play.
        if (error.name !== 'AbortError') {
          report({ type: 'interrupted' });
        }
      });
      const progress = setInterval(
        () => report({ type: 'progress', positionSec: video.currentTime }),
        PROGRESS_EVERY_MS,
      );
      return () => {
        clearInterval(progress);
        video.pause();
      };
    }
  }, [playing]);

  return (
    <video
      ref={element}
      style={UNCROPPED}
      muted={muted}
      preload="auto"
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      onLoadedData={({ currentTarget: video }) =>
        onEvent(
          hasPicture(video)
            ? { type: 'loaded', durationSec: video.duration }
            : { type: 'failed' },
        )
      }
      onSeeked={({ currentTarget: video }) => {
        if (!video.seeking && sought.current !== null) {
          onEvent({ type: 'seeked', targetSec: sought.current });
        }
      }}
      // The keyboard's media keys reach the element directly.
      onPlay={({ currentTarget: video }) => playing || video.pause()}
      onPause={({ currentTarget: video }) => {
        if (playing && video.paused && !video.ended) {
          onEvent({ type: 'interrupted' });
        }
      }}
      onEnded={() => onEvent({ type: 'ended' })}
      onError={() => onEvent({ type: 'failed' })}
    />
  );
}

import type { VideoStills } from '../../../src/services/VideoStills';
import { jpegTempFile } from './tempFiles';
import { hasPicture, unload } from './videoElement';

const FRAME_EDGE = 1280;
const LOOKS = 50;
const LOOK_EVERY_MS = 20;

interface Span {
  fromSec: number;
  untilSec: number;
}

function frameOnShow(video: HTMLVideoElement): Span | null {
  try {
    const frame = new VideoFrame(video);
    const { timestamp, duration } = frame;
    frame.close();
    return {
      fromSec: timestamp / 1e6,
      untilSec: (timestamp + (duration ?? Infinity)) / 1e6,
    };
  } catch {
    return null;
  }
}

/** `loadeddata` and `seeked` can both fire a moment before their frame is there. */
async function awaitFrame(
  video: HTMLVideoElement,
  wanted: (frame: Span) => boolean,
) {
  for (let look = 0; look < LOOKS; look++) {
    const frame = frameOnShow(video);
    if (frame && wanted(frame)) {
      return frame;
    }
    await new Promise(resolve => setTimeout(resolve, LOOK_EVERY_MS));
  }
  throw new Error('The video has no picture there');
}

const next = (video: HTMLVideoElement, event: 'loadeddata' | 'seeked') =>
  new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.onerror = () => reject(video.error);
  });

function seek(video: HTMLVideoElement, seconds: number) {
  video.currentTime = seconds;
  return next(video, 'seeked');
}

async function inspect<T>(
  uri: string,
  look: (video: HTMLVideoElement) => Promise<T>,
) {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    preload: 'auto',
    src: uri,
  });
  try {
    await next(video, 'loadeddata');
    if (!hasPicture(video)) {
      throw new Error('This browser cannot decode the picture');
    }
    return await look(video);
  } finally {
    unload(video);
  }
}

export const webStills: VideoStills = {
  frameAt: (uri, seconds) =>
    inspect(uri, async video => {
      const first = await awaitFrame(video, () => true);
      await seek(video, seconds);
      // A seek past the cut in a truncated file succeeds, and leaves the first frame on show.
      await awaitFrame(
        video,
        frame => frame.fromSec !== first.fromSec || seconds <= frame.untilSec,
      );
      return jpegTempFile(video, FRAME_EDGE);
    }),
  probeDuration: uri =>
    inspect(uri, async video => {
      // A recorder's WebM learns its length only from a seek past its end.
      if (!Number.isFinite(video.duration)) {
        await seek(video, Number.MAX_SAFE_INTEGER);
      }
      return video.duration;
    }),
};

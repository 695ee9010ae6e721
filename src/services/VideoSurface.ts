import type { ComponentType, Ref } from 'react';
import type { Seek, SurfaceEvent } from '../types/playback';

export interface SurfaceHandle {
  /** A new seek may replace one in flight, and any seek may go unanswered. */
  seek(request: Seek): void;
}

export interface VideoSurfaceProps {
  ref: Ref<SurfaceHandle>;
  /** Does not change while mounted. */
  uri: string;
  /** The only thing that ever makes it play. */
  playing: boolean;
  muted: boolean;
  onEvent(event: SurfaceEvent): void;
}

/** How often a playing surface reports its position. */
export const PROGRESS_EVERY_MS = 100;

/** Fills its parent, upright and uncropped, with no controls of its own. */
export type VideoSurface = ComponentType<VideoSurfaceProps>;

import type { BillingService } from './BillingService';
import type { CameraService } from './CameraService';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { LockState } from './LockState';
import type { MediaFolder } from './MediaFolder';
import type { MediaPicker } from './MediaPicker';
import type { SoundService } from './SoundService';
import type { SystemPages } from './SystemPages';
import type { UsageSink } from './UsageSink';
import type { VideoStills } from './VideoStills';
import type { VideoSurface } from './VideoSurface';

/** Everything that only a phone has. An entry point hands it to `App`. */
export interface AppServices {
  camera: CameraService;
  folder: MediaFolder;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lock: LockState;
  picker: MediaPicker;
  sound: SoundService;
  stills: VideoStills;
  systemPages: SystemPages;
  VideoSurface: VideoSurface;
  /** Without one, the Paywall says that purchases are not available. */
  billing?: BillingService;
  /** Without one, usage events wait in their capped queue. */
  usageSink?: UsageSink;
}

import type { AppServices } from '../AppServices';
import { camera } from './camera';
import { folder } from './folder';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { lock } from './lock';
import { picker } from './picker';
import { sound } from './sound';
import { stills } from './stills';
import { systemPages } from './systemPages';
import { VideoSurface } from './VideoSurface';

export const nativeServices: AppServices = {
  camera,
  folder,
  haptics,
  keepAwake,
  lock,
  picker,
  sound,
  stills,
  systemPages,
  VideoSurface,
};

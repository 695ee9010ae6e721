import type { AppServices } from '../../src/services/AppServices';
import { ignore } from '../../src/utils/promises';
import { createLocalSink } from '../local/localSink';
import { createLocalStore } from '../local/localStore';
import { knob } from './knobs';
import { setInterrupted } from './standIns/interruption';
import { webCamera } from './standIns/webCamera';
import { webFolder } from './standIns/webFolder';
import { webPicker } from './standIns/webPicker';
import { webSound } from './standIns/webSound';
import { webStills } from './standIns/webStills';
import { WebVideoSurface } from './standIns/WebVideoSurface';

export const sink = createLocalSink(() => knob('sink'));

export const webServices: AppServices = {
  camera: webCamera,
  folder: webFolder,
  haptics: {
    gentleTap: () =>
      navigator.userActivation.hasBeenActive && navigator.vibrate(8),
  },
  keepAwake: {
    hold() {
      const held = navigator.wakeLock.request().catch(ignore);
      return () => held.then(lock => lock?.release());
    },
  },
  lock: {
    get kind() {
      return knob('lockKind');
    },
    status: async () => knob('lock'),
  },
  picker: webPicker,
  sound: webSound,
  stills: webStills,
  systemPages: {
    /** There is no page to open, so it is a trip out and straight back. */
    async open() {
      setInterrupted(true);
      setTimeout(() => setInterrupted(false), 300);
    },
  },
  VideoSurface: WebVideoSurface,
  billing: createLocalStore(() => knob('store')),
  usageSink: sink,
};

import type { SoundName } from '../constants/sounds';
import { ignore } from '../utils/promises';
import type { SoundPlayer, SoundService } from './SoundService';

/** A player that can be asked to play, or be released, before it has loaded. */
function eventualPlayer(service: SoundService, name: SoundName): SoundPlayer {
  const loading = service.load(name);
  let released = false;
  // A sound that does not load stays silent, and the pictures carry on.
  loading.catch(ignore);
  return {
    play(options) {
      loading.then(player => released || player.play(options), ignore);
    },
    release() {
      released = true;
      loading.then(player => player.release(), ignore);
    },
  };
}

/**
 * One mini-app's sounds. Effects are loaded ahead and may overlap. There is one
 * voice, loaded when needed. While closed, the bank is silent and holds no player.
 */
export function soundBank(
  service: SoundService,
  effects: readonly SoundName[],
) {
  let pools: Map<SoundName, SoundPlayer[]> | null = null;
  let voice: SoundPlayer | null = null;

  function hush() {
    voice?.release();
    voice = null;
  }

  return {
    open() {
      // Two players each, so that a repeat does not cut off the sound before it.
      pools = new Map(
        effects.map(name => [
          name,
          [eventualPlayer(service, name), eventualPlayer(service, name)],
        ]),
      );
    },
    close() {
      hush();
      pools?.forEach(pool => pool.forEach(player => player.release()));
      pools = null;
    },
    play(effect: SoundName) {
      pools?.get(effect)?.reverse()[0]?.play({ loop: false });
    },
    say(name: SoundName, options = { loop: false }) {
      hush();
      if (pools) {
        voice = eventualPlayer(service, name);
        voice.play(options);
      }
    },
  };
}

import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundPlayer, SoundService } from '../SoundService';

/** iOS bundles the folder as it is. Android's `res/raw` is flat. */
const FOLDER = Platform.OS === 'ios' ? 'sounds/' : '';

const FOREVER = -1;

/** Otherwise Android takes audio focus, and resumes when it comes back. */
const MIX_WITH_OTHERS = true;

const toPlayer = (clip: Sound): SoundPlayer => ({
  play({ loop }) {
    // Native calls run in order, so there is no need to wait for the rewind.
    clip.stop();
    clip.setNumberOfLoops(loop ? FOREVER : 0);
    clip.play();
  },
  release() {
    clip.release();
  },
});

export const sound: SoundService = {
  load: name =>
    new Promise((resolve, reject) => {
      // Set on every load, because a mounted video rewrites it on iOS.
      Sound.setCategory('Playback', MIX_WITH_OTHERS);
      const file = `${FOLDER}${name}.m4a`;
      const clip: Sound = new Sound(file, Sound.MAIN_BUNDLE, error => {
        if (error) {
          reject(new Error(`The sound ${name} did not load`));
        } else {
          resolve(toPlayer(clip));
        }
      });
    }),
};

import type { SoundName } from '../../../src/constants/sounds';
import type { SoundService } from '../../../src/services/SoundService';

// Inlined, because a phone has them inside the app and plays them offline.
const urls = import.meta.glob<string>('../../../src/assets/sounds/*.m4a', {
  eager: true,
  query: '?inline',
  import: 'default',
});

export const soundLog = {
  played: [] as SoundName[],
  /** Sounds that can be heard now. */
  audible: new Set<{ name: SoundName }>(),
  playersHeld: 0,
};

let context: AudioContext | undefined;
const decoded = new Map<SoundName, Promise<AudioBuffer>>();

export const webSound: SoundService = {
  async load(name) {
    const audio = (context ??= new AudioContext());
    if (!decoded.has(name)) {
      const bytes = fetch(urls[`../../../src/assets/sounds/${name}.m4a`]!).then(
        file => file.arrayBuffer(),
      );
      decoded.set(
        name,
        bytes.then(data => audio.decodeAudioData(data)),
      );
    }
    const buffer = await decoded.get(name);
    let stop = () => {};
    soundLog.playersHeld += 1;

    return {
      play({ loop }) {
        stop();
        const source = new AudioBufferSourceNode(audio, { buffer, loop });
        const entry = { name };
        source.onended = () => soundLog.audible.delete(entry);
        source.connect(audio.destination);
        source.start();
        soundLog.played.push(name);
        soundLog.audible.add(entry);
        stop = () => {
          source.stop();
          soundLog.audible.delete(entry);
        };
      },
      release() {
        stop();
        soundLog.playersHeld -= 1;
      },
    };
  },
};

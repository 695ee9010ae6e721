import { existsSync } from 'node:fs';
import type { OS } from './platform';

const BUNDLE = '/bundle/Tuckaphone.app';

/** How each platform's build lets `src/assets/sounds` be addressed. */
const LINKED_AS = {
  ios: new RegExp(`^${BUNDLE}/sounds/(\\w+)\\.m4a$`),
  android: /^([a-z0-9_]+)$/,
};

const NOT_FOUND = {
  ios: { code: 'ENSOSSTATUSERRORDOMAIN2003334207', message: 'OSStatus error' },
  android: { code: -1, message: 'resource not found' },
};

interface Player {
  name: string;
  playing: boolean;
  looping: boolean;
}

type Prepared = (error: object | null, props?: object) => void;

/** react-native-sound's native module. */
export function fakeSpeaker(os: OS) {
  const players = new Map<number, Player>();
  /** One name for each time that a sound began from its start. */
  const heard: string[] = [];
  const change = (key: number, next: Partial<Player>) =>
    Object.assign(players.get(key) ?? {}, next);

  const shared = {
    addListener() {},
    removeListeners() {},
    setCategory: jest.fn(),
    prepare(file: string, key: number, _options: object, done: Prepared) {
      const name = LINKED_AS[os].exec(file)?.[1];
      Promise.resolve().then(() => {
        if (name && existsSync(`src/assets/sounds/${name}.m4a`)) {
          players.set(key, { name, playing: false, looping: false });
          done(null, { duration: 1 });
        } else {
          done(NOT_FOUND[os]);
        }
      });
    },
    play(key: number) {
      const player = players.get(key);
      // Neither platform rewinds a sound that is already playing.
      if (player && !player.playing) {
        player.playing = true;
        heard.push(player.name);
      }
    },
    stop(key: number, done: () => void) {
      change(key, { playing: false });
      Promise.resolve().then(done);
    },
    release: (key: number) => players.delete(key),
  };

  const own = {
    ios: {
      getDirectories: () => ({ MainBundlePath: BUNDLE }),
      setNumberOfLoops: (key: number, loops: number) =>
        change(key, { looping: loops < 0 }),
    },
    android: {
      setLooping: (key: number, looping: boolean) => change(key, { looping }),
    },
  };

  return {
    module: { ...shared, ...own[os] },
    heard,
    players: () => [...players.values()],
  };
}

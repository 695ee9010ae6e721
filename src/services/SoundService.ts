import type { SoundName } from '../constants/sounds';

export interface SoundPlayer {
  /** Plays from the start, even if it is playing already. */
  play(options: { loop: boolean }): void;
  /** Stops for good, and frees the system's player. */
  release(): void;
}

export interface SoundService {
  load(name: SoundName): Promise<SoundPlayer>;
}

import { HUE_NAMES } from '../../constants/palette';
import { cycle } from '../../utils/lists';
import { shuffled, type Random } from '../../utils/random';

const CHOICES = 4;

/** Steps of three visit all eight colours, and never two neighbours running. */
export function colourRound(round: number, random: Random) {
  const wanted = cycle(HUE_NAMES, round * 3);
  const others = shuffled(
    HUE_NAMES.filter(hue => hue !== wanted),
    random,
  );
  return {
    wanted,
    choices: shuffled([wanted, ...others.slice(0, CHOICES - 1)], random),
  };
}

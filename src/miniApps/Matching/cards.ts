import type { PictureName } from '../../components/Picture/Picture';
import { shuffled, type Random } from '../../utils/random';

const FACES: PictureName[] = [
  'apple',
  'fish',
  'sun',
  'car',
  'tree',
  'duck',
  'grapes',
  'butterfly',
  'pig',
  'rainbow',
  'sailboat',
  'house',
];
const FIRST_PAIRS = 4;
const MOST_PAIRS = 8;

export interface Table {
  cards: PictureName[];
  /** Indexes of the cards that are face up and not yet paired. */
  turned: number[];
  paired: PictureName[];
}

export function deal(round: number, random: Random): Table {
  const faces = shuffled(FACES, random).slice(
    0,
    Math.min(MOST_PAIRS, FIRST_PAIRS + round),
  );
  return {
    cards: shuffled([...faces, ...faces], random),
    turned: [],
    paired: [],
  };
}

/**
 * A card pairs with its twin whenever that is face up. Otherwise a third card
 * turns the last two back at once, so a quick child never waits.
 */
export function turnCard(table: Table, index: number): Table {
  const { cards, turned, paired } = table;
  const face = cards[index];
  if (!face || paired.includes(face) || turned.includes(index)) {
    return table;
  }
  return turned.some(other => cards[other] === face)
    ? { cards, turned: [], paired: [...paired, face] }
    : {
        cards,
        paired,
        turned: turned.length === 1 ? [...turned, index] : [index],
      };
}

export const allPaired = (table: Table) =>
  table.paired.length * 2 === table.cards.length;

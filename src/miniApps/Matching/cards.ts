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

/** A third card turns the last two back at once, so a quick child never waits. */
export function turnCard(table: Table, index: number): Table {
  const face = table.cards[index];
  if (!face || table.paired.includes(face) || table.turned.includes(index)) {
    return table;
  }
  const [first, second] = table.turned;
  if (first === undefined || second !== undefined) {
    return { ...table, turned: [index] };
  }
  return table.cards[first] === face
    ? { ...table, turned: [], paired: [...table.paired, face] }
    : { ...table, turned: [first, index] };
}

export const allPaired = (table: Table) =>
  table.paired.length * 2 === table.cards.length;

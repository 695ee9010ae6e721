import { useState } from 'react';
import { DragBoard, type Cutout } from '../../components/DragBoard/DragBoard';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { HUES, TOY } from '../../constants/palette';
import { shuffled } from '../../utils/random';

const SHAPES = [
  {
    name: 'circle',
    hue: 'red',
    path: 'M50 13a37 37 0 1 0 0 74 37 37 0 1 0 0-74z',
  },
  { name: 'square', hue: 'blue', path: 'M17 17h66v66H17z' },
  { name: 'triangle', hue: 'green', path: 'M50 15l38 67H12z' },
  {
    name: 'star',
    hue: 'orange',
    path: 'M50 12l12.5 24 26.5 4.5-19 19L74 86 50 74 26 86l4-26.5-19-19L37.5 36z',
  },
  {
    name: 'heart',
    hue: 'pink',
    path: 'M50 85C-14 42 26-2 50 30 74-2 114 42 50 85z',
  },
  { name: 'diamond', hue: 'purple', path: 'M50 11l31 39-31 39-31-39z' },
] as const;

const CUTOUTS = SHAPES.map(({ name, hue, path }): Cutout => {
  const { full } = HUES[hue];
  const filledWith = (fill: string) =>
    `<path d="${path}" fill="${fill}" stroke="${full}" stroke-width="5" stroke-linejoin="round"/>`;
  return {
    label: name,
    viewBox: '0 0 100 100',
    markup: filledWith(full),
    homeMarkup: filledWith(TOY.paper),
    word: `shape_${name}`,
  };
});

function SortingRound({ stage, again }: RoundProps) {
  const [cutouts] = useState(() => shuffled(CUTOUTS, Math.random).slice(0, 4));
  return (
    <DragBoard area={stage} cutouts={cutouts} columns={2} whenWhole={again} />
  );
}

export const Shapes = inRounds(SortingRound);

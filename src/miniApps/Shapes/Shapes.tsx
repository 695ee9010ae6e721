import { useState } from 'react';
import { DragBoard } from '../../components/DragBoard/DragBoard';
import { Drawing } from '../../components/Picture/Picture';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { HUES, TOY } from '../../constants/palette';
import { useSounds } from '../../hooks/useSounds';
import type { Size } from '../../types/geometry';
import { cycle } from '../../utils/lists';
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

function SortingRound({ stage, again }: RoundProps) {
  const sounds = useSounds();
  const [shapes] = useState(() => shuffled(SHAPES, Math.random));

  const draw = (filled: boolean) => (id: number, size: Size) => {
    const { hue, path } = cycle(shapes, id);
    const { full } = HUES[hue];
    const markup = `<path d="${path}" fill="${filled ? full : TOY.paper}" stroke="${full}" stroke-width="5" stroke-linejoin="round"/>`;
    return <Drawing markup={markup} viewBox="0 0 100 100" {...size} />;
  };

  return (
    <DragBoard
      area={stage}
      columns={2}
      rows={2}
      labelOf={id => cycle(shapes, id).name}
      drawPiece={draw(true)}
      drawHome={draw(false)}
      onPlaced={id => sounds.say(`shape_${cycle(shapes, id).name}`)}
      whenWhole={again}
    />
  );
}

export const Shapes = inRounds(SortingRound);

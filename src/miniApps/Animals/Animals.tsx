import { useState } from 'react';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { PictureButton } from '../../components/ToyButton/PictureButton';
import { useSounds } from '../../hooks/useSounds';
import type { MiniAppProps } from '../../types/miniApp';
import { cycle } from '../../utils/lists';

const ANIMALS = [
  'cow',
  'sheep',
  'horse',
  'dog',
  'cat',
  'duck',
  'rooster',
  'owl',
  'bird',
] as const;
const GROUNDS = ['green', 'blue', 'yellow', 'purple', 'pink'] as const;

export function Animals({ stage }: MiniAppProps) {
  const sounds = useSounds();
  const [heard, setHeard] = useState({ animal: '', turn: 0 });
  return (
    <ToyGrid items={ANIMALS} area={stage}>
      {(animal, cell, index) => (
        <PictureButton
          testID={`animal-${animal}`}
          label={animal}
          picture={animal}
          hue={cycle(GROUNDS, index)}
          size={cell}
          hop={heard.animal === animal ? heard.turn : 0}
          instant
          onPress={() => {
            sounds.say(`animal_${animal}`);
            setHeard(({ turn }) => ({ animal, turn: turn + 1 }));
          }}
        />
      )}
    </ToyGrid>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { PagedGrid } from '../../components/Grid/PagedGrid';
import { SWIPE_DISTANCE } from '../../components/Pager/Pager';
import { BigGlyph } from '../../components/Picture/BigGlyph';
import { Hop } from '../../components/Picture/Hop';
import { Picture } from '../../components/Picture/Picture';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUE_NAMES, HUES } from '../../constants/palette';
import { useSounds } from '../../hooks/useSounds';
import type { MiniAppProps } from '../../types/miniApp';
import { cycle } from '../../utils/lists';
import { tile } from '../../utils/shapes';
import { ALPHABET, OBJECTS } from './alphabet';

export function Letters({ stage }: MiniAppProps) {
  const sounds = useSounds();
  const [showing, setShowing] = useState(0);
  const [heard, setHeard] = useState({ index: 0, turn: 0 });
  const easel = { width: stage.width, height: Math.floor(stage.height * 0.29) };
  const letter = cycle(ALPHABET, heard.index);
  const hue = cycle(HUE_NAMES, heard.index);

  function hear(index: number) {
    sounds.say(`letter_${cycle(ALPHABET, index)}`);
    setHeard(({ turn }) => ({ index, turn: turn + 1 }));
  }

  return (
    <>
      <ToyButton
        testID="letter-easel"
        label={`${letter.toUpperCase()} for ${OBJECTS[letter]}`}
        instant
        style={[
          styles.easel,
          easel,
          { backgroundColor: HUES[hue].pastel, borderColor: HUES[hue].full },
        ]}
        onPress={() => hear(heard.index)}
      >
        <BigGlyph size={easel.height * 0.46} hue={hue}>
          {letter.toUpperCase() + letter}
        </BigGlyph>
        <Hop key={heard.turn} on={heard.turn > 0}>
          <Picture name={OBJECTS[letter]} size={easel.height * 0.66} />
        </Hop>
      </ToyButton>
      <PagedGrid
        name="letters"
        items={ALPHABET}
        area={lessRows(stage, easel.height)}
        leastCell={Math.min(stage.width * 0.29, 160)}
        showing={showing}
        onShow={setShowing}
      >
        {(key, cell, index) => (
          <ToyButton
            testID={`letter-${key}`}
            label={key.toUpperCase()}
            slop={SWIPE_DISTANCE}
            style={tile(cell, HUES[cycle(HUE_NAMES, index)].pastel)}
            onPress={() => hear(index)}
          >
            <BigGlyph size={cell * 0.6} hue={cycle(HUE_NAMES, index)}>
              {key.toUpperCase()}
            </BigGlyph>
          </ToyButton>
        )}
      </PagedGrid>
    </>
  );
}

const styles = StyleSheet.create({
  easel: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: 28,
    borderWidth: 4,
  },
});

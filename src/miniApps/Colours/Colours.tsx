import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { Hop } from '../../components/Picture/Hop';
import {
  Mascot,
  Picture,
  type PictureName,
} from '../../components/Picture/Picture';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUES, TOY, type HueName } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useSounds } from '../../hooks/useSounds';
import { CENTRED, disc } from '../../utils/shapes';
import { colourRound } from './colourRound';

const THINGS: Record<HueName, PictureName> = {
  red: 'apple',
  orange: 'orange',
  yellow: 'star',
  green: 'tree',
  blue: 'whale',
  purple: 'grapes',
  pink: 'pig',
  brown: 'bear',
};

function FindingRound({ stage, round, again }: RoundProps) {
  const sounds = useSounds(['chime']);
  const [{ wanted, choices }] = useState(() => colourRound(round, Math.random));
  const [found, setFound] = useState(false);
  const [asks, setAsks] = useState(0);
  useEffect(() => sounds.say(`colour_${wanted}`), [sounds, wanted, asks]);

  /** Another colour is no mistake: the mascot just asks again. */
  function choose(hue?: HueName) {
    setAsks(asks + 1);
    if (hue === wanted && !found) {
      sounds.play('chime');
      setFound(true);
    }
  }

  return (
    <>
      <ToyButton
        testID="colour-wanted"
        label={`Find ${wanted}`}
        instant
        style={styles.asker}
        onPress={choose}
      >
        <Mascot mood="awake" height={TOY_SIZE.main} />
        <View style={styles.bubble}>
          <Hop key={asks} on={!found}>
            <View style={disc(TOY_SIZE.least, HUES[wanted].full)} />
          </Hop>
        </View>
      </ToyButton>
      <ToyGrid
        items={choices}
        area={lessRows(stage, TOY_SIZE.main, TOY_SIZE.main)}
      >
        {(hue, cell) => (
          <ToyButton
            testID={`colour-${hue}`}
            label={hue}
            instant
            style={[
              disc(cell, HUES[hue].full),
              found && hue !== wanted && styles.resting,
            ]}
            onPress={() => choose(hue)}
          >
            {found && hue === wanted && (
              <View style={[disc(cell * 0.76, TOY.paper), CENTRED]}>
                <Hop>
                  <Picture name={THINGS[hue]} size={cell * 0.5} />
                </Hop>
              </View>
            )}
          </ToyButton>
        )}
      </ToyGrid>
      {found && again}
    </>
  );
}

export const Colours = inRounds(FindingRound);

const styles = StyleSheet.create({
  asker: { flexDirection: 'row', gap: 8 },
  bubble: {
    width: 128,
    height: TOY_SIZE.main,
    ...CENTRED,
    borderRadius: 36,
    borderBottomLeftRadius: 4,
    borderWidth: 3,
    borderColor: TOY.well,
    backgroundColor: TOY.paper,
  },
  resting: { opacity: 0.25 },
});

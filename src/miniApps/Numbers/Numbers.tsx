import { StyleSheet, View } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { BigGlyph } from '../../components/Picture/BigGlyph';
import { Picture } from '../../components/Picture/Picture';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { PictureButton } from '../../components/ToyButton/PictureButton';
import { HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useLatestState } from '../../hooks/useLatestState';
import { useSounds } from '../../hooks/useSounds';
import { cycle, range } from '../../utils/lists';
import { CENTRED, disc } from '../../utils/shapes';

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
const THINGS = [
  'apple',
  'duck',
  'balloon',
  'fish',
  'car',
  'strawberry',
  'butterfly',
] as const;

function CountingRound({ stage, round, again }: RoundProps) {
  const sounds = useSounds();
  /** The things touched so far, in the order they were counted. */
  const [counted, update] = useLatestState<number[]>(() => []);
  const total = cycle(COUNTS, round);
  const thing = cycle(THINGS, round);

  function touch(index: number) {
    const { after } = update(before =>
      before.includes(index) ? before : [...before, index],
    );
    sounds.say(`number_${cycle(COUNTS, after.indexOf(index))}`);
  }

  return (
    <>
      <View style={styles.tally}>
        {counted.length > 0 ? (
          <BigGlyph testID="tally" size={60} hue="yellow">
            {counted.length}
          </BigGlyph>
        ) : (
          <Picture name="digits" size={64} />
        )}
      </View>
      <ToyGrid
        items={range(total)}
        area={lessRows(stage, TOY_SIZE.main, TOY_SIZE.main)}
      >
        {(index, cell) => {
          const number = counted.indexOf(index) + 1;
          return (
            <PictureButton
              testID="countable"
              label={number ? `${thing} ${number}` : thing}
              picture={thing}
              hue={number ? 'yellow' : 'blue'}
              size={cell}
              hop={number}
              instant
              onPress={() => touch(index)}
            >
              {number > 0 && (
                <View style={[styles.badge, disc(cell * 0.34, TOY.paper)]}>
                  <BigGlyph size={cell * 0.22} hue="yellow">
                    {number}
                  </BigGlyph>
                </View>
              )}
            </PictureButton>
          );
        }}
      </ToyGrid>
      {counted.length === total && again}
    </>
  );
}

export const Numbers = inRounds(CountingRound);

const styles = StyleSheet.create({
  tally: { ...disc(TOY_SIZE.main, HUES.yellow.pastel), ...CENTRED },
  badge: { position: 'absolute', top: '4%', left: '4%', ...CENTRED },
});

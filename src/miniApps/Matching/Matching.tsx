import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { Hop } from '../../components/Picture/Hop';
import { Picture } from '../../components/Picture/Picture';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useLatestState } from '../../hooks/useLatestState';
import { useSounds } from '../../hooks/useSounds';
import { useTimeout } from '../../hooks/useTimeout';
import { tile } from '../../utils/shapes';
import { allPaired, deal, turnCard } from './cards';

const LOOK_MS = 1500;

function PairsRound({ stage, round, again }: RoundProps) {
  const sounds = useSounds(['flip', 'chime']);
  const [table, update] = useLatestState(() => deal(round, Math.random));
  useTimeout(
    () => update(now => ({ ...now, turned: [] })),
    table.turned.length === 2 ? LOOK_MS : null,
    table,
  );

  function turn(index: number) {
    const { before, after } = update(now => turnCard(now, index));
    if (after !== before) {
      sounds.play(after.paired === before.paired ? 'flip' : 'chime');
    }
  }

  return (
    <>
      <ToyGrid items={table.cards} area={lessRows(stage, TOY_SIZE.main)}>
        {(face, cell, index) => {
          const paired = table.paired.includes(face);
          const up = paired || table.turned.includes(index);
          return (
            <ToyButton
              testID="card"
              label={up ? face : 'Hidden card'}
              instant
              style={[
                tile(cell, HUES.purple.full),
                up && styles.up,
                paired && styles.paired,
              ]}
              onPress={() => turn(index)}
            >
              {up ? (
                <Hop on={paired}>
                  <Picture name={face} size={cell * 0.68} />
                </Hop>
              ) : (
                <Moon
                  size={cell * 0.36}
                  color={HUES.purple.pastel}
                  fill={HUES.purple.pastel}
                />
              )}
            </ToyButton>
          );
        }}
      </ToyGrid>
      {allPaired(table) && again}
    </>
  );
}

export const Matching = inRounds(PairsRound);

const styles = StyleSheet.create({
  up: {
    borderWidth: 3,
    borderColor: HUES.purple.full,
    backgroundColor: TOY.paper,
  },
  paired: {
    borderColor: HUES.green.pastel,
    backgroundColor: HUES.green.pastel,
  },
});

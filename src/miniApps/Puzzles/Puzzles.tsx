import { StyleSheet } from 'react-native';
import { DragBoard } from '../../components/DragBoard/DragBoard';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { TOY } from '../../constants/palette';
import { cycle, range } from '../../utils/lists';
import { SCENE_SIDE, SCENES } from './scenes';

const CUTS = [
  { columns: 2, rows: 2 },
  { columns: 3, rows: 2 },
  { columns: 3, rows: 3 },
];

function PictureRound({ stage, round, again }: RoundProps) {
  const { columns, rows } = cycle(CUTS, Math.min(round, CUTS.length - 1));
  const [width, height] = [SCENE_SIDE / columns, SCENE_SIDE / rows];
  const markup = cycle(SCENES, round);
  const cutouts = range(columns * rows).map(id => ({
    label: `Piece ${id + 1}`,
    viewBox: `${(id % columns) * width} ${Math.floor(id / columns) * height} ${width} ${height}`,
    markup,
    homeMarkup: markup,
  }));

  return (
    <DragBoard
      area={stage}
      cutouts={cutouts}
      columns={columns}
      looseStyle={styles.cut}
      homeStyle={[styles.cut, styles.guide]}
      whenWhole={again}
    />
  );
}

export const Puzzles = inRounds(PictureRound);

const styles = StyleSheet.create({
  cut: {
    overflow: 'hidden',
    borderRadius: 12,
    boxShadow: `0 1px 3px ${TOY.faint}`,
  },
  guide: { opacity: 0.3 },
});

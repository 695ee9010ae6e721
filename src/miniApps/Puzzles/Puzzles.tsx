import { StyleSheet, View } from 'react-native';
import { DragBoard } from '../../components/DragBoard/DragBoard';
import { Drawing } from '../../components/Picture/Picture';
import { inRounds, type RoundProps } from '../../components/Rounds/inRounds';
import { TOY } from '../../constants/palette';
import type { Size } from '../../types/geometry';
import { cycle } from '../../utils/lists';
import { SCENE_SIDE, SCENES } from './scenes';

const CUTS = [
  { columns: 2, rows: 2 },
  { columns: 3, rows: 2 },
  { columns: 3, rows: 3 },
];

function PictureRound({ stage, round, again }: RoundProps) {
  const { columns, rows } = cycle(CUTS, Math.min(round, CUTS.length - 1));

  function part(id: number, size: Size) {
    const [width, height] = [SCENE_SIDE / columns, SCENE_SIDE / rows];
    const viewBox = `${(id % columns) * width} ${Math.floor(id / columns) * height} ${width} ${height}`;
    return (
      <Drawing markup={cycle(SCENES, round)} viewBox={viewBox} {...size} />
    );
  }

  return (
    <DragBoard
      area={stage}
      columns={columns}
      rows={rows}
      labelOf={id => `Piece ${id + 1}`}
      drawPiece={(id, size, placed) => (
        <View style={!placed && styles.cut}>{part(id, size)}</View>
      )}
      drawHome={(id, size) => (
        <View style={[styles.cut, styles.guide]}>{part(id, size)}</View>
      )}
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

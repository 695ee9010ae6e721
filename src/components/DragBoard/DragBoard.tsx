import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TOY } from '../../constants/palette';
import type { SoundName } from '../../constants/sounds';
import { useLatestState } from '../../hooks/useLatestState';
import { useSounds } from '../../hooks/useSounds';
import {
  drag,
  drop,
  grab,
  layBoard,
  piecesLeft,
  sendHome,
  type Board,
} from '../../rules/board';
import type { Point, Size } from '../../types/geometry';
import { cycle } from '../../utils/lists';
import { CENTRED } from '../../utils/shapes';
import { Drawing } from '../Picture/Picture';
import { spokenButton } from '../Touch/spokenButton';
import { TouchArea } from '../Touch/TouchArea';

export interface Cutout {
  label: string;
  viewBox: string;
  markup: string;
  homeMarkup: string;
  /** Spoken as it settles. */
  word?: SoundName;
}

interface Props {
  area: Size;
  /** Row by row, as they lie when the board is whole. */
  cutouts: Cutout[];
  columns: number;
  looseStyle?: StyleProp<ViewStyle>;
  homeStyle?: StyleProp<ViewStyle>;
  /** Shown in the empty tray. */
  whenWhole: ReactNode;
}

const movedTo = ({ x, y }: Point) => ({
  transform: [{ translateX: x }, { translateY: y }],
});

/** Pieces to drag to their homes, with as many fingers as there are pieces. */
export function DragBoard({
  area,
  cutouts,
  columns,
  looseStyle,
  homeStyle,
  whenWhole,
}: Props) {
  const sounds = useSounds(['snap', 'chime']);
  const [board, update] = useLatestState(() =>
    layBoard(area, columns, cutouts.length / columns, Math.random),
  );
  const { frame, pieceSize, pieces } = board;
  // Drawn in a fixed order and stacked by zIndex, so that no view moves in the tree under a finger.
  const inIdOrder = pieces
    .map((piece, level) => ({
      ...piece,
      ...cycle(cutouts, piece.id),
      zIndex: piece.placed ? 0 : level + 1,
    }))
    .sort((a, b) => a.id - b.id);

  function settle(change: (now: Board) => Board) {
    const { before, after } = update(change);
    const placed = after.pieces.find(
      (piece, index) => piece.placed && !before.pieces[index]?.placed,
    );
    if (placed) {
      sounds.play(piecesLeft(after) > 0 ? 'snap' : 'chime');
      const { word } = cycle(cutouts, placed.id);
      if (word) {
        sounds.say(word);
      }
    }
  }

  return (
    <View style={area}>
      <TouchArea
        style={area}
        onDown={finger => update(now => grab(now, finger.id, finger))}
        onMove={finger => update(now => drag(now, finger.id, finger))}
        onEnd={finger => settle(now => drop(now, finger.id))}
      >
        <View
          style={[
            styles.loose,
            styles.frame,
            { width: frame.width, height: frame.height },
            movedTo(frame),
          ]}
        />
        {inIdOrder.map(({ id, home, homeMarkup, viewBox }) => (
          <View
            key={id}
            testID={`home-${id}`}
            style={[styles.loose, movedTo(home), homeStyle]}
          >
            <Drawing markup={homeMarkup} viewBox={viewBox} {...pieceSize} />
          </View>
        ))}
        {inIdOrder.map(
          ({ id, at, grip, placed, zIndex, label, markup, viewBox }) => (
            <View
              key={id}
              testID={`piece-${id}`}
              {...spokenButton(label, () => settle(now => sendHome(now, id)))}
              style={[styles.loose, movedTo(at), { zIndex }]}
            >
              <View style={[!placed && looseStyle, grip && styles.lifted]}>
                <Drawing markup={markup} viewBox={viewBox} {...pieceSize} />
              </View>
            </View>
          ),
        )}
      </TouchArea>
      {piecesLeft(board) === 0 && (
        <View style={[StyleSheet.absoluteFill, CENTRED, { top: frame.height }]}>
          {whenWhole}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loose: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-only' },
  frame: { borderRadius: 12, backgroundColor: TOY.well },
  lifted: { transform: [{ scale: 1.06 }] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOY } from '../../constants/palette';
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
import { CENTRED } from '../../utils/shapes';
import { spokenButton } from '../Touch/spokenButton';
import { TouchArea } from '../Touch/TouchArea';

interface Props {
  area: Size;
  columns: number;
  rows: number;
  labelOf(id: number): string;
  drawPiece(id: number, size: Size, placed: boolean): ReactNode;
  drawHome(id: number, size: Size): ReactNode;
  onPlaced?(id: number): void;
  /** Shown in the empty tray. */
  whenWhole: ReactNode;
}

const movedTo = ({ x, y }: Point) => ({
  transform: [{ translateX: x }, { translateY: y }],
});

/** Pieces to drag to their homes, with as many fingers as there are pieces. */
export function DragBoard({
  area,
  columns,
  rows,
  labelOf,
  drawPiece,
  drawHome,
  onPlaced,
  whenWhole,
}: Props) {
  const sounds = useSounds(['snap', 'chime']);
  const [board, update] = useLatestState(() =>
    layBoard(area, columns, rows, Math.random),
  );
  const { frame, pieceSize, pieces } = board;
  // Drawn in a fixed order and stacked by zIndex, so that no view moves in the tree under a finger.
  const inIdOrder = [...pieces].sort((a, b) => a.id - b.id);

  function settle(change: (now: Board) => Board) {
    const { before, after } = update(change);
    const placed = after.pieces.find(
      (piece, index) => piece.placed && !before.pieces[index]?.placed,
    );
    if (placed) {
      sounds.play(piecesLeft(after) > 0 ? 'snap' : 'chime');
      onPlaced?.(placed.id);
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
        {inIdOrder.map(({ id, home }) => (
          <View
            key={id}
            testID={`home-${id}`}
            style={[styles.loose, pieceSize, movedTo(home)]}
          >
            {drawHome(id, pieceSize)}
          </View>
        ))}
        {inIdOrder.map(piece => {
          const zIndex = piece.placed ? 0 : pieces.indexOf(piece) + 1;
          return (
            <View
              key={piece.id}
              testID={`piece-${piece.id}`}
              {...spokenButton(labelOf(piece.id), () =>
                settle(now => sendHome(now, piece.id)),
              )}
              style={[styles.loose, pieceSize, movedTo(piece.at), { zIndex }]}
            >
              <View style={piece.grip && styles.lifted}>
                {drawPiece(piece.id, pieceSize, piece.placed)}
              </View>
            </View>
          );
        })}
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

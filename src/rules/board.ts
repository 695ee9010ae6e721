import type { Point, Size } from '../types/geometry';
import { clamp } from '../utils/clamp';
import { cycle, range } from '../utils/lists';
import { shuffled, type Random } from '../utils/random';

/** Points are a piece's top left corner. */
export interface Piece {
  id: number;
  at: Point;
  home: Point;
  placed: boolean;
  /** The finger that holds it, and where on the piece. */
  grip: (Point & { finger: number }) | null;
}

export interface Board {
  area: Size;
  pieceSize: Size;
  /** The square that the homes fill. */
  frame: Point & Size;
  /** From the bottom of the pile to the top. */
  pieces: Piece[];
}

const TRAY_GAP = 6;
const BETWEEN = 12;
const GRAB_SLOP = 20;
/** Of the piece's shorter side. */
const SNAP_REACH = 0.6;

/** Homes in a square above, and the pieces mixed up below. */
export function layBoard(
  area: Size,
  columns: number,
  rows: number,
  random: Random,
): Board {
  const trayGaps = { x: TRAY_GAP * (columns - 1), y: TRAY_GAP * (rows - 1) };
  const room = Math.min(
    area.width - trayGaps.x,
    (area.height - BETWEEN - trayGaps.y) / 2,
  );
  // Whole points, so that placed pieces show no seams.
  const side = room - (room % (columns * rows));
  const pieceSize = { width: side / columns, height: side / rows };
  const frame = {
    x: Math.floor((area.width - side) / 2),
    y: 0,
    width: side,
    height: side,
  };
  const tray = {
    x: frame.x - trayGaps.x / 2,
    y: area.height - side - trayGaps.y,
  };
  const cell = (index: number, from: Point, gap: number) => ({
    x: from.x + (index % columns) * (pieceSize.width + gap),
    y: from.y + Math.floor(index / columns) * (pieceSize.height + gap),
  });
  // Each piece takes the place of the next in a shuffled ring, so none lies where it belongs.
  const ring = shuffled(range(columns * rows), random);
  const pieces = ring.map((id, turn) => ({
    id,
    at: cell(cycle(ring, turn + 1), tray, TRAY_GAP),
    home: cell(id, frame, 0),
    placed: false,
    grip: null,
  }));
  return { area, pieceSize, frame, pieces };
}

const withPieces = (board: Board, change: (piece: Piece) => Piece): Board => ({
  ...board,
  pieces: board.pieces.map(change),
});

/** Takes the topmost loose piece under the finger, or else one just beside it. */
export function grab(board: Board, finger: number, { x, y }: Point): Board {
  const { width, height } = board.pieceSize;
  const loose = board.pieces
    .filter(piece => !piece.placed && !piece.grip)
    .reverse();
  const within = (slop: number) =>
    loose.find(
      ({ at }) =>
        x >= at.x - slop &&
        x <= at.x + width + slop &&
        y >= at.y - slop &&
        y <= at.y + height + slop,
    );
  const taken = within(0) ?? within(GRAB_SLOP);
  if (!taken) {
    return board;
  }
  const grip = { finger, x: x - taken.at.x, y: y - taken.at.y };
  return {
    ...board,
    pieces: [
      ...board.pieces.filter(piece => piece !== taken),
      { ...taken, grip },
    ],
  };
}

export const drag = (board: Board, finger: number, { x, y }: Point) =>
  withPieces(board, piece =>
    piece.grip?.finger === finger
      ? {
          ...piece,
          at: {
            x: clamp(
              x - piece.grip.x,
              0,
              board.area.width - board.pieceSize.width,
            ),
            y: clamp(
              y - piece.grip.y,
              0,
              board.area.height - board.pieceSize.height,
            ),
          },
        }
      : piece,
  );

const atHome = (piece: Piece): Piece => ({
  ...piece,
  at: piece.home,
  placed: true,
  grip: null,
});

/** Near its home a piece snaps in. Anywhere else it stays where it fell. */
export const drop = (board: Board, finger: number) =>
  withPieces(board, piece => {
    if (piece.grip?.finger !== finger) {
      return piece;
    }
    const reach =
      SNAP_REACH * Math.min(board.pieceSize.width, board.pieceSize.height);
    const near =
      Math.hypot(piece.at.x - piece.home.x, piece.at.y - piece.home.y) <= reach;
    return near ? atHome(piece) : { ...piece, grip: null };
  });

export const sendHome = (board: Board, id: number) =>
  withPieces(board, piece => (piece.id === id ? atHome(piece) : piece));

export const piecesLeft = (board: Board) =>
  board.pieces.filter(piece => !piece.placed).length;

import type { ComponentType } from 'react';
import type { PictureName } from '../components/Picture/Picture';
import type { MiniAppId } from '../constants/miniApps';
import type { HueName } from '../constants/palette';
import type { MiniAppProps } from '../types/miniApp';
import { Animals } from './Animals/Animals';
import { Calls } from './Calls/Calls';
import { Camera } from './Camera/Camera';
import { Colours } from './Colours/Colours';
import { Doodle } from './Doodle/Doodle';
import { Letters } from './Letters/Letters';
import { Matching } from './Matching/Matching';
import { Music } from './Music/Music';
import { Numbers } from './Numbers/Numbers';
import { Photos } from './Photos/Photos';
import { Puzzles } from './Puzzles/Puzzles';
import { Shapes } from './Shapes/Shapes';

const entry = (
  View: ComponentType<MiniAppProps>,
  name: string,
  iconAsset: PictureName,
  hue: HueName,
  about: string,
) => ({ View, name, iconAsset, hue, about });

// prettier-ignore
export const CATALOG: Record<MiniAppId, ReturnType<typeof entry>> = {
  camera: entry(Camera, 'Camera', 'camera', 'yellow', 'Photos that stay in the app'),
  photos: entry(Photos, 'Photos', 'framedPicture', 'blue', 'Their pictures and your videos'),
  calls: entry(Calls, 'Pretend Calls', 'telephone', 'green', 'Ring an animal friend'),
  doodle: entry(Doodle, 'Doodle', 'crayon', 'orange', 'Draw with every finger'),
  music: entry(Music, 'Music', 'musicalNotes', 'pink', 'Eight gentle notes'),
  matching: entry(Matching, 'Matching', 'cards', 'purple', 'Find the pairs'),
  puzzles: entry(Puzzles, 'Puzzles', 'puzzlePiece', 'purple', 'Piece a picture together'),
  letters: entry(Letters, 'Letters', 'abc', 'yellow', 'Hear A to Z'),
  numbers: entry(Numbers, 'Numbers', 'digits', 'blue', 'Count up to ten'),
  shapes: entry(Shapes, 'Shapes', 'blocks', 'red', 'Fit each shape in its place'),
  colours: entry(Colours, 'Colours', 'palette', 'green', 'Find the colour'),
  animals: entry(Animals, 'Animals', 'cow', 'orange', 'Hear real animals'),
};

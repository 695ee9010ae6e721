import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { TOY } from '../../constants/palette';
import type { Point, Size } from '../../types/geometry';
import { curveThrough } from './curve';

export interface Brush {
  colour: string;
  width: number;
}

interface Stroke extends Brush {
  points: Point[];
}

const PIXELS_PER_POINT = 2;
const LONGEST_WET_STROKE = 200;

function paintStroke(canvas: SkCanvas, { colour, width, points }: Stroke) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  const path = Skia.Path.MakeFromSVGString(curveThrough(points));
  if (path) {
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

/**
 * Finished strokes dry into one bitmap, and only the strokes under a finger are
 * drawn afresh, so a move costs the same however much has been drawn.
 */
export function sketchPad({ width, height }: Size) {
  const surface = Skia.Surface.Make(
    width * PIXELS_PER_POINT,
    height * PIXELS_PER_POINT,
  );
  if (!surface) {
    throw new Error('No memory for the drawing');
  }
  const paper = surface.getCanvas();
  paper.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  paper.clear(Skia.Color(TOY.paper));
  const recorder = Skia.PictureRecorder();
  const wet = new Map<number, Stroke>();
  let dry = surface.makeImageSnapshot();

  const onPaper = (draw: () => void) => {
    dry.dispose();
    draw();
    dry = surface.makeImageSnapshot();
  };

  return {
    begin(finger: number, brush: Brush, { x, y }: Point) {
      wet.set(finger, { ...brush, points: [{ x, y }] });
    },
    extend(finger: number, { x, y }: Point) {
      const stroke = wet.get(finger);
      if (stroke && stroke.points.push({ x, y }) > LONGEST_WET_STROKE) {
        onPaper(() => paintStroke(paper, stroke));
        stroke.points = [{ x, y }];
      }
    },
    finish(finger: number) {
      const stroke = wet.get(finger);
      if (stroke) {
        onPaper(() => paintStroke(paper, stroke));
        wet.delete(finger);
      }
    },
    clear() {
      onPaper(() => paper.clear(Skia.Color(TOY.paper)));
      wet.clear();
    },
    /** The caller disposes of it. */
    picture() {
      const canvas = recorder.beginRecording();
      canvas.drawImageRectOptions(
        dry,
        Skia.XYWHRect(0, 0, dry.width(), dry.height()),
        Skia.XYWHRect(0, 0, width, height),
        FilterMode.Linear,
        MipmapMode.None,
      );
      wet.forEach(stroke => paintStroke(canvas, stroke));
      return recorder.finishRecordingAsPicture();
    },
    toBase64() {
      onPaper(() => wet.forEach(stroke => paintStroke(paper, stroke)));
      return dry.encodeToBase64(ImageFormat.JPEG, 100);
    },
    dispose() {
      dry.dispose();
      recorder.dispose();
      surface.dispose();
    },
  };
}

import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { TOY } from '../../constants/palette';

const JPEG_QUALITY = 85;

function jpegOf(image: SkImage, edge: number) {
  const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
  const scale = Math.min(1, edge / Math.max(whole.width, whole.height));
  const width = Math.ceil(whole.width * scale);
  const height = Math.ceil(whole.height * scale);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error('No memory for the picture');
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(TOY.paper));
  canvas.drawImageRectOptions(
    image,
    whole,
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
  const snapshot = surface.makeImageSnapshot();
  const jpeg = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return jpeg;
}

/**
 * Decodes a picture once, and lets `take` ask for upright, still JPEGs of it
 * with no metadata, by their longest edge. Null if it does not decode.
 */
export function shrink<T>(
  base64: string,
  take: (jpeg: (edge: number) => string) => T,
): T | null {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    return image && take(edge => jpegOf(image, edge));
  } finally {
    image?.dispose();
    data.dispose();
  }
}

import type { TempFile } from '../../../src/services/MediaFolder';

/** The browser's stand-in for a phone's temporary folder. */
export const tempFiles = new Map<TempFile, Blob>();

export function asTempFile(blob: Blob): TempFile {
  const file = crypto.randomUUID();
  tempFiles.set(file, blob);
  return file;
}

/** Upright, on white, and at most `edge` pixels long. */
export function jpegTempFile(
  source: ImageBitmap | HTMLVideoElement,
  edge: number,
) {
  const [width, height] =
    'videoWidth' in source
      ? [source.videoWidth, source.videoHeight]
      : [source.width, source.height];
  const scale = Math.min(1, edge / Math.max(width, height));
  const canvas = new OffscreenCanvas(
    Math.ceil(width * scale),
    Math.ceil(height * scale),
  );
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas
    .convertToBlob({ type: 'image/jpeg', quality: 0.9 })
    .then(asTempFile);
}

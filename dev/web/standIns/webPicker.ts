import type {
  MediaPicker,
  PickedFile,
} from '../../../src/services/MediaPicker';
import { asTempFile, jpegTempFile } from './tempFiles';

/** How JPEG, PNG, GIF, WebP, AVIF and BMP begin. Names and MIME types are not to be trusted. */
const PICTURE_SIGNATURE =
  /^(\xff\xd8|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif|BM)/s;

let offered: File[] | null = null;

/** The next pick returns these, in place of opening the chooser. */
export function offerToPicker(files: File[]) {
  offered = files;
}

function chooseFiles() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept: 'image/*,video/*,.heic,.mov,.3gp',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

/** As a phone's picker does, hands over a photo as a JPEG of a bounded size. */
async function handOver(file: File, photoEdge: number): Promise<PickedFile> {
  const { name } = file;
  const start = String.fromCharCode(
    ...new Uint8Array(await file.slice(0, 12).arrayBuffer()),
  );
  const bitmap =
    PICTURE_SIGNATURE.test(start) &&
    (await createImageBitmap(file).catch(() => null));
  if (!bitmap) {
    // If it is no video either, the library finds that it does not decode.
    return {
      name,
      type: 'video',
      file: asTempFile(file),
      extension: name.split('.').pop(),
    };
  }
  return {
    name,
    type: 'photo',
    file: await jpegTempFile(bitmap, photoEdge).finally(() => bitmap.close()),
  };
}

export const webPicker: MediaPicker = {
  async pick(photoEdge) {
    const files = offered ?? (await chooseFiles());
    offered = null;
    const picked = [];
    for (const file of files) {
      picked.push(await handOver(file, photoEdge));
    }
    return picked;
  },
};

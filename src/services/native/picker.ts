import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { MediaPicker, PickedFile } from '../MediaPicker';
import { pathFromUri } from './fileUri';

const ANY_NUMBER = 0;

function toPickedFile(asset: Asset): PickedFile {
  const file = pathFromUri(asset.uri ?? '');
  const name = asset.fileName ?? '';
  // Only a video has a duration. Its MIME type can be missing.
  if (asset.duration === undefined) {
    return { file, name, type: 'photo' };
  }
  return {
    file,
    name,
    type: 'video',
    extension: /\.(\w+)$/.exec(file)?.[1],
    // 0 stands for an unknown length, and on Android for under a second too.
    durationSec: asset.duration > 0 ? asset.duration : undefined,
  };
}

export const picker: MediaPicker = {
  async pick(photoEdge) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: ANY_NUMBER,
      maxWidth: photoEdge,
      maxHeight: photoEdge,
      // At 1, iOS hands over a small HEIC photo as it is, named `.jpg`.
      quality: 0.9,
      // `current` spares iOS a slow transcode, but lets Android keep HEIC.
      assetRepresentationMode: Platform.OS === 'ios' ? 'current' : 'auto',
    });
    if (errorCode) {
      throw new Error(`The picker failed: ${errorCode}`);
    }
    return assets.map(toPickedFile);
  },
};

import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { VideoStills } from '../VideoStills';
import { pathFromUri } from './fileUri';

/** Android's default of 512 is too coarse for a poster. iOS ignores it. */
const FRAME_EDGE = 1280;

/** The library takes and gives bare paths on iOS, and URIs on Android. */
const SPEAKS_PATHS = Platform.OS === 'ios';

export const stills: VideoStills = {
  async frameAt(uri, seconds) {
    const { path } = await createThumbnail({
      url: SPEAKS_PATHS ? pathFromUri(uri) : uri,
      timeStamp: Math.round(seconds * 1000),
      format: 'jpeg',
      maxWidth: FRAME_EDGE,
      maxHeight: FRAME_EDGE,
    });
    return SPEAKS_PATHS ? path : pathFromUri(path);
  },

  async probeDuration(uri) {
    const video = await Skia.Video(uri);
    const milliseconds = video.duration();
    video.dispose();
    if (!(milliseconds > 0)) {
      throw new Error('The video does not state its length');
    }
    return milliseconds / 1000;
  },
};

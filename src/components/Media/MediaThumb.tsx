import { Image } from 'react-native';
import { TOY } from '../../constants/palette';
import { useServices } from '../../hooks/useServices';
import type { MediaItem } from '../../types/media';
import { formatLength } from '../../utils/format';

export function describeItem({ source, durationSec }: MediaItem) {
  if (durationSec !== null) {
    return `Video, ${formatLength(durationSec)}`;
  }
  return source === 'doodle' ? 'Drawing' : 'Photo';
}

export function MediaThumb({ item, size }: { item: MediaItem; size: number }) {
  const { folder } = useServices();
  return (
    <Image
      source={{ uri: folder.uriOf(item.thumbPath) }}
      fadeDuration={0}
      style={[THUMB, { width: size, height: size }]}
    />
  );
}

const THUMB = { borderRadius: 20, backgroundColor: TOY.well };

import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedGrid } from '../../components/Grid/PagedGrid';
import { describeItem, MediaThumb } from '../../components/Media/MediaThumb';
import { SWIPE_DISTANCE } from '../../components/Pager/Pager';
import { CalmPicture } from '../../components/Picture/CalmPicture';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUES } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useStoreSelector } from '../../hooks/useStore';
import { selectVideosThenPhotos } from '../../redux/slices/mediaSlice';
import type { MiniAppProps } from '../../types/miniApp';
import { CENTRED, disc } from '../../utils/shapes';
import { Gallery } from './Gallery';

export function Photos({ stage }: MiniAppProps) {
  const items = useStoreSelector(selectVideosThenPhotos);
  const loading = useStoreSelector(state => state.media.status === 'loading');
  // By id, because a photo that is still being saved can shift the others along.
  const [currentId, setCurrentId] = useState<string>();
  const [open, setOpen] = useState(false);
  const index = Math.max(
    0,
    items.findIndex(item => item.id === currentId),
  );
  const moveTo = (next: number) => setCurrentId(items[next]?.id);
  useLibraryRefresh();

  if (items.length === 0) {
    return (
      !loading && (
        <CalmPicture
          testID="gallery-empty"
          picture="camera"
          mood="awake"
          label="No pictures yet"
        />
      )
    );
  }
  if (open) {
    return (
      <Gallery
        stage={stage}
        items={items}
        index={index}
        onTurn={moveTo}
        onClose={() => setOpen(false)}
      />
    );
  }
  return (
    <PagedGrid
      name="tiles"
      items={items}
      area={stage}
      leastCell={TOY_SIZE.main}
      showing={index}
      onShow={moveTo}
    >
      {(item, cell, place) => (
        <ToyButton
          testID="gallery-tile"
          label={describeItem(item)}
          slop={SWIPE_DISTANCE}
          changesScreen
          onPress={() => {
            moveTo(place);
            setOpen(true);
          }}
        >
          <MediaThumb item={item} size={cell} />
          {item.type === 'video' && (
            <View style={styles.playMark}>
              <Play size={20} color={HUES.green.ink} fill={HUES.green.ink} />
            </View>
          )}
        </ToyButton>
      )}
    </PagedGrid>
  );
}

const styles = StyleSheet.create({
  playMark: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    ...disc(40, HUES.green.pastel),
    ...CENTRED,
  },
});

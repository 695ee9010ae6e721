import { Image, StyleSheet, View } from 'react-native';
import { TOY } from '../../constants/palette';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { usePlayback } from '../../hooks/useVideoPlayer';
import { selectSettings } from '../../redux/slices/settingsSlice';
import type { VideoPlayer } from '../../services/videoPlayer';
import type { MediaItem } from '../../types/media';
import { CalmPicture } from '../Picture/CalmPicture';
import { describeItem } from './MediaThumb';

interface Props {
  item: MediaItem;
  /** Only a glimpse, while it slides by: its thumbnail will do. */
  passing?: boolean;
  player: VideoPlayer | null;
}

/** A photo or video, upright and uncropped. Touching it does nothing. */
export function MediaView({ item, passing, player }: Props) {
  return (
    <View
      testID="media-view"
      accessible
      role="img"
      aria-label={describeItem(item)}
      style={styles.mat}
    >
      <View style={styles.window}>
        {player && !passing ? (
          <VideoPicture item={item} player={player} />
        ) : (
          <>
            <Still name={item.thumbPath} />
            {!passing && <Still name={item.filePath} />}
          </>
        )}
      </View>
    </View>
  );
}

function Still({ name }: { name: string }) {
  const { folder } = useServices();
  return (
    <Image
      source={{ uri: folder.uriOf(name) }}
      resizeMode="contain"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoPicture({
  item,
  player,
}: {
  item: MediaItem;
  player: VideoPlayer;
}) {
  const { VideoSurface, folder } = useServices();
  const soundsOn = useStoreSelector(state => selectSettings(state).soundsOn);
  const phase = usePlayback(player, state => state.phase);
  const attempt = usePlayback(player, state => state.attempt);
  const onPoster = usePlayback(player, state => state.onPoster);

  if (phase === 'failed') {
    return (
      <CalmPicture
        testID="video-resting"
        picture="moon"
        label="This video is resting"
      />
    );
  }
  return (
    <>
      <VideoSurface
        key={attempt}
        ref={player.attach}
        uri={folder.uriOf(item.filePath)}
        playing={phase === 'playing'}
        muted={!soundsOn}
        onEvent={player.send}
      />
      {onPoster && (
        <View
          testID="video-poster"
          style={[StyleSheet.absoluteFill, styles.poster]}
        >
          <Still name={item.thumbPath} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the surface inside the round corners, since it cannot be clipped.
  mat: {
    flex: 1,
    padding: 8,
    borderRadius: 24,
    backgroundColor: TOY.screen,
    pointerEvents: 'box-only',
  },
  window: { flex: 1 },
  poster: { backgroundColor: TOY.screen },
});

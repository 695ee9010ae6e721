import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { TOY_SIZE } from '../../constants/sizes';
import { usePlayback } from '../../hooks/useVideoPlayer';
import { meansToPlay } from '../../rules/playback';
import type { VideoPlayer } from '../../services/videoPlayer';
import { ToyIconButton } from '../ToyButton/ToyIconButton';
import { Scrubber } from './Scrubber';

export function VideoControls({ player }: { player: VideoPlayer }) {
  const playing = usePlayback(player, meansToPlay);
  return (
    <View style={styles.controls}>
      <ToyIconButton
        testID="video-toggle"
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? Pause : Play}
        hue="green"
        solid
        instant
        onPress={() => player.send({ type: 'toggle' })}
      />
      <Scrubber player={player} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: TOY_SIZE.gap,
  },
});

import { useRef, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { usePlayback } from '../../hooks/useVideoPlayer';
import { playedFraction } from '../../rules/playback';
import type { VideoPlayer } from '../../services/videoPlayer';
import { disc } from '../../utils/shapes';
import { TouchArea, type Finger } from '../Touch/TouchArea';

const HANDLE = 44;
const TRACK = 22;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export function Scrubber({ player }: { player: VideoPlayer }) {
  const played = usePlayback(player, playedFraction);
  const [run, setRun] = useState(1);
  const owner = useRef<number | null>(null);

  function follow({ id, x }: Finger) {
    if (id === owner.current) {
      player.send({ type: 'scrub', fraction: (x - HANDLE / 2) / run });
    }
  }

  function step({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? 0.1 : -0.1;
    player.send({ type: 'scrub', fraction: played + change });
    player.send({ type: 'release' });
  }

  return (
    <TouchArea
      testID="video-scrubber"
      accessible
      role="slider"
      aria-label="Place in the video"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(played * 100)}
      accessibilityActions={STEPS}
      onAccessibilityAction={step}
      style={styles.reach}
      onLayout={({ nativeEvent }) =>
        setRun(Math.max(1, nativeEvent.layout.width - HANDLE))
      }
      onDown={finger => {
        owner.current ??= finger.id;
        follow(finger);
      }}
      onMove={follow}
      onEnd={({ id }) => {
        if (id === owner.current) {
          owner.current = null;
          player.send({ type: 'release' });
        }
      }}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: played * run + TRACK / 2 }]} />
      </View>
      <View
        style={[styles.handle, { transform: [{ translateX: played * run }] }]}
      />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  reach: {
    flex: 1,
    height: TOY_SIZE.main,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  track: {
    height: TRACK,
    marginHorizontal: (HANDLE - TRACK) / 2,
    overflow: 'hidden',
    borderRadius: TRACK / 2,
    backgroundColor: HUES.purple.pastel,
  },
  played: { height: TRACK, backgroundColor: HUES.purple.full },
  handle: {
    position: 'absolute',
    left: 0,
    ...disc(HANDLE, TOY.paper),
    borderWidth: 7,
    borderColor: TOY.ink,
  },
});

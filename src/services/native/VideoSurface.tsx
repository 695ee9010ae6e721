import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { PROGRESS_EVERY_MS, type VideoSurfaceProps } from '../VideoSurface';

/** Only iOS takes a tolerance. Android always seeks exactly. */
const LOOSE_TOLERANCE_MS = 500;

export function VideoSurface({
  ref,
  uri,
  playing,
  muted,
  onEvent,
}: VideoSurfaceProps) {
  const video = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(
    ref,
    () => ({
      seek({ targetSec, exact }) {
        video.current?.seek(targetSec, exact ? 0 : LOOSE_TOLERANCE_MS);
      },
    }),
    [],
  );

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <Video
        ref={video}
        style={StyleSheet.absoluteFill}
        source={source}
        paused={!playing}
        muted={muted}
        resizeMode="contain"
        controls={false}
        repeat={false}
        playInBackground={false}
        playWhenInactive={false}
        allowsExternalPlayback={false}
        enterPictureInPictureOnLeave={false}
        showNotificationControls={false}
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={PROGRESS_EVERY_MS}
        onLoad={({ duration }) =>
          onEvent({ type: 'loaded', durationSec: duration })
        }
        onProgress={({ currentTime }) =>
          onEvent({ type: 'progress', positionSec: currentTime })
        }
        onSeek={({ seekTime }) =>
          onEvent({ type: 'seeked', targetSec: seekTime })
        }
        onEnd={() => onEvent({ type: 'ended' })}
        onAudioBecomingNoisy={() => onEvent({ type: 'interrupted' })}
        onAudioFocusChanged={({ hasAudioFocus }) => {
          if (!hasAudioFocus) {
            onEvent({ type: 'interrupted' });
          }
        }}
        onError={() => onEvent({ type: 'failed' })}
      />
    </View>
  );
}

import CameraGlyph from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { Glimpse } from '../../components/Media/Glimpse';
import { ToyIconButton } from '../../components/ToyButton/ToyIconButton';
import { HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useKeepPhoto } from '../../hooks/useKeepPhoto';
import { useServices } from '../../hooks/useServices';
import { useSounds } from '../../hooks/useSounds';
import type { Shutter } from '../../services/CameraService';
import type { MiniAppProps } from '../../types/miniApp';
import { within } from '../../utils/promises';

const CAPTURE_PATIENCE_MS = 8000;

export function Viewfinder({
  stage,
  live,
  onFailed,
}: MiniAppProps & { onFailed(): void }) {
  const { Preview } = useServices().camera;
  const sounds = useSounds(['shutter']);
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const { keep, busy, glimpse } = useKeepPhoto('child_camera');

  function takePhoto() {
    const camera = shutter.current;
    if (ready && camera) {
      keep(async () => {
        sounds.play('shutter');
        return {
          type: 'photo',
          file: await within(CAPTURE_PATIENCE_MS, camera.capture()),
        };
      });
    }
  }

  return (
    <>
      <View
        testID={ready ? 'viewfinder' : undefined}
        style={[styles.finder, lessRows(stage, TOY_SIZE.main)]}
      >
        <View style={styles.picture}>
          {live && (
            <Preview
              ref={shutter}
              onReady={() => setReady(true)}
              onFailed={onFailed}
            />
          )}
          {busy && <View style={[StyleSheet.absoluteFill, styles.blink]} />}
        </View>
        {glimpse && (
          <Glimpse addition={glimpse} over={lessRows(stage, TOY_SIZE.main)} />
        )}
      </View>
      <ToyIconButton
        testID="shutter"
        label="Take a photo"
        icon={CameraGlyph}
        hue="yellow"
        instant
        style={styles.shutter}
        onPress={takePhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  finder: { padding: 8, borderRadius: 24, backgroundColor: TOY.screen },
  picture: { flex: 1 },
  blink: { opacity: 0.5, backgroundColor: TOY.screen },
  shutter: { borderWidth: 6, borderColor: HUES.yellow.full },
});

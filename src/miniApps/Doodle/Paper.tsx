import { SkiaPictureView } from '@shopify/react-native-skia';
import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useReducer,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchArea } from '../../components/Touch/TouchArea';
import type { Size } from '../../types/geometry';
import { sketchPad, type Brush } from './sketchPad';

export interface PaperHandle {
  clear(): void;
  toBase64(): string;
}

interface Props {
  ref: Ref<PaperHandle>;
  /** Does not change while mounted. */
  size: Size;
  brush: Brush;
  onMark(): void;
}

export function Paper({ ref, size, brush, onMark }: Props) {
  const [pad] = useState(() => sketchPad(size));
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  // A GPU surface is slow to make and the paper starts blank, so the screen does not wait for it.
  const opened = useDeferredValue(true, false);
  const picture = pad.picture();
  useEffect(() => () => picture.dispose(), [picture]);
  useEffect(() => pad.dispose, [pad]);
  useImperativeHandle(
    ref,
    () => ({
      toBase64: pad.toBase64,
      clear() {
        pad.clear();
        redraw();
      },
    }),
    [pad],
  );

  return (
    <TouchArea
      testID="paper"
      accessible
      role="img"
      aria-label="Drawing paper"
      style={size}
      onDown={finger => {
        pad.begin(finger.id, brush, finger);
        onMark();
        redraw();
      }}
      onMove={finger => {
        pad.extend(finger.id, finger);
        redraw();
      }}
      onEnd={finger => pad.finish(finger.id)}
    >
      <View style={styles.untouched}>
        {opened && <SkiaPictureView picture={picture} style={size} />}
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' } });

import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOY_SIZE } from '../../constants/sizes';
import type { Size } from '../../types/geometry';
import { clamp } from '../../utils/clamp';

export const RoomContext = createContext<Size>({ width: 0, height: 0 });

/** The part of the screen that a child screen may use. Its size is known from the first frame. */
export function Stage({
  testID,
  children,
}: {
  testID: string;
  children(stage: Size): ReactNode;
}) {
  const { width, height } = use(RoomContext);
  const stage = useMemo(() => {
    const margin = clamp((width - 280) / 8, TOY_SIZE.gap, 40);
    return {
      width: Math.floor(width - 2 * margin),
      height: Math.floor(height),
    };
  }, [width, height]);
  return (
    <View testID={testID} style={[styles.stage, stage]}>
      {children(stage)}
    </View>
  );
}

/** What is left of an area after rows of these heights, each with its gap. */
export const lessRows = ({ width, height }: Size, ...rows: number[]): Size => ({
  width,
  height: rows.reduce((left, row) => left - row - TOY_SIZE.gap, height),
});

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', alignItems: 'center', gap: TOY_SIZE.gap },
});

import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Size } from '../../types/geometry';

interface Props extends Omit<ViewProps, 'children'> {
  children(size: Size): ReactNode;
}

/** Renders its children once it knows its own size. */
export function Measured({ children, ...view }: Props) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...view}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen may be laid out at no size, and keeps what it had.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && children(size)}
    </View>
  );
}

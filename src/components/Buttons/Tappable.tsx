import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that a parent taps. It shows that it is pressed, or that it cannot be. */
export function Tappable({ style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  off: { opacity: 0.45 },
});

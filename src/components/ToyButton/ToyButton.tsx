import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spokenButton } from '../Touch/spokenButton';
import { TouchArea } from '../Touch/TouchArea';
import { useTouchGuard } from '../Touch/touchGuard';

const WIDE_SLOP = 120;

export interface ToyButtonProps {
  label: string;
  onPress(): void;
  /** Answers as the finger lands, not as it lifts. */
  instant?: boolean;
  /** Pressing it puts something else under the child's fingers. */
  changesScreen?: boolean;
  /** How far a finger may slide and still press. There is no longest tap. */
  slop?: number;
  style?: StyleProp<ViewStyle>;
  heldStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** The one button of child screens. Every finger on it is a press of its own. */
export function ToyButton({
  label,
  onPress,
  instant,
  changesScreen,
  slop = WIDE_SLOP,
  style,
  heldStyle,
  testID,
  children,
}: ToyButtonProps) {
  const guard = useTouchGuard();
  const [fingers, setFingers] = useState<number[]>([]);

  function press() {
    if (changesScreen) {
      guard.settle();
    }
    onPress();
  }

  return (
    <TouchArea
      onDown={({ id }) => {
        setFingers(down => [...down, id]);
        if (instant) {
          press();
        }
      }}
      onEnd={({ id, travel }, lifted) => {
        setFingers(down => down.filter(other => other !== id));
        if (lifted && !instant && Math.hypot(travel.x, travel.y) < slop) {
          press();
        }
      }}
    >
      <View
        {...spokenButton(label, press)}
        testID={testID}
        style={[
          styles.face,
          style,
          fingers.length > 0 && [styles.held, heldStyle],
        ]}
      >
        {children}
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  held: { transform: [{ scale: 0.94 }] },
});

import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { through, useSway } from '../../hooks/useMotion';

/** Two small hops when it mounts `on`. Give it a new key to hop again. */
export function Hop({
  on = true,
  children,
}: {
  on?: boolean;
  children: ReactNode;
}) {
  const hop = useSway(on, 600, 2);
  return (
    <Animated.View
      style={{
        transform: [
          { translateY: through(hop, [0, -8]) },
          { scale: through(hop, [1, 1.08]) },
        ],
      }}
    >
      {children}
    </Animated.View>
  );
}

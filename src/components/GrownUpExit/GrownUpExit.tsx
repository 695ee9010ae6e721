import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import {
  playtimeEvent,
  selectGateOpen,
} from '../../redux/slices/playtimeSlice';
import { tickIfOverdue } from '../../redux/thunks/playtime';
import { crowdWatch } from './crowdWatch';
import { ExitCheck } from './ExitCheck';
import { ExitCorner } from './ExitCorner';

/** The only way out of play and of Sleep: the corner hold, and then the check. */
export function GrownUpExit({
  asleep,
  children,
}: {
  asleep: boolean;
  children: ReactNode;
}) {
  const dispatch = useStoreDispatch();
  const gateOpen = useStoreSelector(selectGateOpen);
  const [crowd] = useState(crowdWatch);

  return (
    <View
      style={styles.fill}
      onTouchStart={event => {
        crowd.onTouchStart(event);
        dispatch(tickIfOverdue());
      }}
    >
      <View style={styles.fill} aria-hidden={gateOpen}>
        {children}
      </View>
      {gateOpen ? (
        <ExitCheck asleep={asleep} />
      ) : (
        <ExitCorner
          dark={asleep}
          crowd={crowd}
          onHeld={() =>
            dispatch(playtimeEvent({ type: 'pause', reason: 'gate' }))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

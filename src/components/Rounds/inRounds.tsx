import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HUES } from '../../constants/palette';
import { useTimeout } from '../../hooks/useTimeout';
import type { MiniAppProps } from '../../types/miniApp';
import { SETTLE_MS } from '../Touch/touchGuard';
import { ToyIconButton } from '../ToyButton/ToyIconButton';

export interface RoundProps extends MiniAppProps {
  /** How many rounds came before this one. */
  round: number;
  /** The button that asks for another. Show it once the round is finished. */
  again: ReactNode;
}

/** Makes a mini-app of a round. The next round comes only when the child asks for it. */
export const inRounds = (Round: ComponentType<RoundProps>) =>
  function Rounds(props: MiniAppProps) {
    const [round, setRound] = useState(0);
    const { width, height } = props.stage;
    return (
      <Round
        key={`${round} ${width} ${height}`}
        {...props}
        round={round}
        again={<AgainButton onPress={() => setRound(round + 1)} />}
      />
    );
  };

function AgainButton({ onPress }: { onPress(): void }) {
  // The taps that finished the round must not also skip past it.
  const [ready, setReady] = useState(false);
  useTimeout(() => setReady(true), SETTLE_MS);
  return (
    <ToyIconButton
      testID="again"
      label="Play another"
      icon={RotateCw}
      hue="green"
      changesScreen
      style={styles.again}
      onPress={() => ready && onPress()}
    />
  );
}

const styles = StyleSheet.create({
  again: { borderWidth: 5, borderColor: HUES.green.full },
});

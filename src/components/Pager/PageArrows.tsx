import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToyIconButton } from '../ToyButton/ToyIconButton';
import type { Pages } from './Pager';

export const ARROW_SIZE = 80;

interface Props extends Pages {
  /** The start of its test ids. */
  name: string;
  /** Sits between the arrows. */
  children?: ReactNode;
}

/** For children who cannot swipe yet. */
export function PageArrows({ name, count, index, onTurn, children }: Props) {
  function arrow(way: 'previous' | 'next', target: number) {
    const exists = target >= 0 && target < count;
    return (
      <ToyIconButton
        testID={`${name}-${way}`}
        label={way === 'next' ? 'Next' : 'Previous'}
        icon={way === 'next' ? ArrowBigRight : ArrowBigLeft}
        hue="blue"
        size={ARROW_SIZE}
        solid
        style={!exists && styles.atEnd}
        onPress={() => exists && onTurn(target)}
      />
    );
  }

  return (
    <View style={styles.arrows}>
      {arrow('previous', index - 1)}
      {children}
      {arrow('next', index + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  atEnd: { opacity: 0.3 },
});

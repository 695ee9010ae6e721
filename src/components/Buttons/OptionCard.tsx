import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/usePalette';
import { buttonSheet } from './Buttons.styles';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  chosen: boolean;
  children: ReactNode;
}

/** One of a radio group. */
export function OptionCard({ chosen, style, children, ...tappable }: Props) {
  const styles = useSheet(buttonSheet);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      {...tappable}
      style={[styles.option, chosen && styles.chosen, style]}
    >
      <View style={[styles.radio, chosen && styles.radioOn]} />
      {children}
    </Tappable>
  );
}

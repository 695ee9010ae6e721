import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';
import { usePalette, useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Buttons/Tappable';
import { checkSheet } from './GrownUpCheck.styles';

interface Props {
  disabled: boolean;
  onDigit(digit: string): void;
  onErase(): void;
  onSubmit(): void;
}

export function NumberPad({ disabled, onDigit, onErase, onSubmit }: Props) {
  const styles = useSheet(checkSheet);
  const palette = usePalette();

  const digitKey = (digit: string) => (
    <Tappable
      key={digit}
      testID={`gate-key-${digit}`}
      disabled={disabled}
      style={styles.key}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="title">{digit}</AppText>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      {['123', '456', '789'].map(row => (
        <View key={row} style={styles.keys}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.keys}>
        <Tappable
          testID="gate-erase"
          aria-label="Erase"
          disabled={disabled}
          style={styles.key}
          onPress={onErase}
        >
          <Delete size={28} color={palette.muted} />
        </Tappable>
        {digitKey('0')}
        <Tappable
          testID="gate-submit"
          aria-label="Submit answer"
          disabled={disabled}
          style={[styles.key, styles.submit]}
          onPress={onSubmit}
        >
          <Check size={30} strokeWidth={3} color={palette.onAccent} />
        </Tappable>
      </View>
    </View>
  );
}

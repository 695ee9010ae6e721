import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { usePalette, useSheet } from '../../hooks/usePalette';
import { AppText, colourOf } from '../AppText/AppText';
import { buttonSheet } from './Buttons.styles';
import { Tappable, type TappableProps } from './Tappable';

const TONES = {
  filled: 'onAccent',
  soft: 'violet',
  bare: 'accent',
  danger: 'red',
} as const;

export type PillLook = keyof typeof TONES;

interface Props extends TappableProps {
  label: string;
  look?: PillLook;
  icon?: LucideIcon;
  busy?: boolean;
}

export function PillButton({
  label,
  look = 'filled',
  icon: Glyph,
  busy,
  style,
  ...tappable
}: Props) {
  const styles = useSheet(buttonSheet);
  const colour = colourOf(TONES[look], usePalette());
  return (
    <Tappable
      aria-busy={busy}
      {...tappable}
      style={[styles.pill, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        Glyph && <Glyph size={20} strokeWidth={2.5} color={colour} />
      )}
      <AppText variant="strong" tone={TONES[look]} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

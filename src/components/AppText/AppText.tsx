import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette, TintName } from '../../constants/palette';
import { LARGEST_GROWN_TEXT, TYPE } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';
import { clamp } from '../../utils/clamp';

export type Tone =
  'ink' | 'muted' | 'accent' | 'onAccent' | 'onHero' | 'onHeroMuted' | TintName;

const isTint = (tone: Tone, palette: Palette): tone is TintName =>
  tone in palette.tints;

export const colourOf = (tone: Tone, palette: Palette) =>
  isTint(tone, palette) ? palette.tints[tone].ink : palette[tone];

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  centred,
  style,
  ...text
}: Props) {
  const color = colourOf(tone, usePalette());
  return (
    <Text
      maxFontSizeMultiplier={clamp(
        LARGEST_GROWN_TEXT / TYPE[variant].fontSize,
        1,
        2,
      )}
      {...text}
      style={[
        styles.any,
        styles[variant],
        { color },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  any: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});

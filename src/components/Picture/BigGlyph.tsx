import { StyleSheet, Text } from 'react-native';
import { HUES, type HueName } from '../../constants/palette';
import { FONT } from '../../constants/typography';

interface Props {
  size: number;
  hue: HueName;
  testID?: string;
  children: string | number;
}

/** A letter or numeral shown as a picture, so it ignores the phone's text size. */
export function BigGlyph({ size, hue, ...text }: Props) {
  return (
    <Text
      allowFontScaling={false}
      {...text}
      style={[styles.glyph, { fontSize: size, color: HUES[hue].ink }]}
    />
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: FONT.semiBold } });

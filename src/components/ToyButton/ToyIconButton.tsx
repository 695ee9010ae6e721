import type { LucideIcon } from 'lucide-react-native';
import { HUES, type HueName } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { disc } from '../../utils/shapes';
import { ToyButton, type ToyButtonProps } from './ToyButton';

interface Props extends ToyButtonProps {
  icon: LucideIcon;
  hue?: HueName;
  size?: number;
  solid?: boolean;
}

export function ToyIconButton({
  icon: Glyph,
  hue = 'purple',
  size = TOY_SIZE.main,
  solid,
  style,
  ...button
}: Props) {
  const { pastel, ink } = HUES[hue];
  return (
    <ToyButton {...button} style={[disc(size, pastel), style]}>
      <Glyph
        size={size / 2}
        color={ink}
        fill={solid ? ink : 'none'}
        strokeWidth={2.4}
      />
    </ToyButton>
  );
}

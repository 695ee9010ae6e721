import { HUES, type HueName } from '../../constants/palette';
import { tile } from '../../utils/shapes';
import { Hop } from '../Picture/Hop';
import { Picture, type PictureName } from '../Picture/Picture';
import { ToyButton, type ToyButtonProps } from './ToyButton';

interface Props extends ToyButtonProps {
  picture: PictureName;
  hue: HueName;
  size: number;
  /** The picture hops each time this changes to anything but 0. */
  hop?: number;
}

export function PictureButton({
  picture,
  hue,
  size,
  hop = 0,
  style,
  children,
  ...button
}: Props) {
  return (
    <ToyButton {...button} style={[tile(size, HUES[hue].pastel), style]}>
      <Hop key={hop} on={hop > 0}>
        <Picture name={picture} size={size * 0.68} />
      </Hop>
      {children}
    </ToyButton>
  );
}

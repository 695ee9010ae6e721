import { useWindowDimensions } from 'react-native';
import { clamp } from '../utils/clamp';

const SHORT_PHONE = 568;
const TALL_PHONE = 844;

/** A picture gives way on a short phone, so that the page's controls stay in view. */
export function usePictureHeight(onShort: number, onTall: number) {
  const { height } = useWindowDimensions();
  const tallness = clamp(
    (height - SHORT_PHONE) / (TALL_PHONE - SHORT_PHONE),
    0,
    1,
  );
  return onShort + tallness * (onTall - onShort);
}

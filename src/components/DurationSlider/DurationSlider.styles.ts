import { StyleSheet } from 'react-native';
import { BATTERY_COLOURS, type Palette } from '../../constants/palette';
import { CENTRED, disc } from '../../utils/shapes';

export const KNOB = 36;
const WALL = 4;
const INSIDE = 64;
const MARK = 56;
/** From the casing's inner wall to the first and last stops. */
const RUN_INSET = KNOB / 2 + 10;

export const sliderSheet = (palette: Palette) =>
  StyleSheet.create({
    whole: { gap: 10 },
    reading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    battery: { marginRight: 10, gap: 4 },
    casing: {
      borderWidth: WALL,
      borderRadius: 22,
      borderColor: palette.accent,
    },
    terminal: {
      position: 'absolute',
      top: 20,
      right: -14,
      width: 7,
      height: 24,
      borderRadius: 4,
      backgroundColor: palette.accent,
    },
    run: {
      position: 'absolute',
      top: 4,
      bottom: 4,
      left: RUN_INSET,
      right: RUN_INSET,
      justifyContent: 'center',
    },
    reach: { height: '100%', justifyContent: 'center' },
    charge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 4 - RUN_INSET,
      right: 4 - RUN_INSET,
      borderRadius: 14,
      backgroundColor: BATTERY_COLOURS.green,
    },
    knob: {
      position: 'absolute',
      right: -KNOB / 2,
      ...disc(KNOB, palette.knob),
      ...CENTRED,
    },
    slider: { height: INSIDE, marginHorizontal: RUN_INSET - KNOB / 2 },
    scale: { height: 20, marginHorizontal: RUN_INSET + WALL },
    mark: {
      position: 'absolute',
      width: MARK,
      marginLeft: -MARK / 2,
      alignItems: 'center',
    },
    lock: { left: '100%', paddingLeft: 14 },
  });

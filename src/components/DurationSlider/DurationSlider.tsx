import Slider from '@react-native-community/slider';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/usePalette';
import { useStoreSelector } from '../../hooks/useStore';
import { selectPro } from '../../redux/slices/entitlementSlice';
import { allowedMinutes, durationStops } from '../../rules/duration';
import { countOf } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { BatteryTrack } from './BatteryTrack';
import { KNOB, sliderSheet } from './DurationSlider.styles';

interface Props {
  /** The start of its test ids. */
  name: string;
  label: string;
  minutes: number;
  onChange(minutes: number): void;
  onLockedStop(): void;
}

/** The system's slider, see-through, over the battery that it fills. */
export function DurationSlider({
  name,
  label,
  minutes,
  onChange,
  onLockedStop,
}: Props) {
  const styles = useSheet(sliderSheet);
  const pro = useStoreSelector(selectPro);
  const shown = allowedMinutes(minutes, pro);
  const stops = pro ? durationStops(pro) : [...durationStops(pro), null];
  const index = stops.indexOf(shown);
  const words = countOf(shown, 'minute');

  // The thumb does not leave a refused stop by itself, so the slider is made anew after the Paywall.
  const [visits, setVisits] = useState(0);
  useFocusEffect(useCallback(() => setVisits(count => count + 1), []));

  function slideTo(position: number) {
    const stop = stops[Math.round(position)];
    if (!stop) {
      onLockedStop();
    } else if (stop !== shown) {
      onChange(stop);
    }
  }

  return (
    <View style={styles.whole}>
      <View style={styles.reading}>
        <AppText variant="label">{label}</AppText>
        <AppText testID={`${name}-value`} variant="title" tone="accent">
          {words}
        </AppText>
      </View>
      <BatteryTrack stops={stops} index={index}>
        <Slider
          key={`${visits}-${stops.length}`}
          testID={`${name}-slider`}
          aria-label={label}
          aria-valuemin={1}
          aria-valuemax={durationStops(pro).at(-1)}
          aria-valuenow={shown}
          aria-valuetext={words}
          style={styles.slider}
          value={index}
          step={1}
          maximumValue={stops.length - 1}
          tapToSeek
          thumbSize={KNOB}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={slideTo}
        />
      </BatteryTrack>
    </View>
  );
}

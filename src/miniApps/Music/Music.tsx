import { StyleSheet, View } from 'react-native';
import Music2 from 'lucide-react-native/icons/music-2';
import { gapIn } from '../../components/Grid/ToyGrid';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUE_NAMES, HUES } from '../../constants/palette';
import { useServices } from '../../hooks/useServices';
import { useSounds } from '../../hooks/useSounds';
import type { MiniAppProps } from '../../types/miniApp';
import { cycle } from '../../utils/lists';

const PITCHES = ['c4', 'd4', 'e4', 'g4', 'a4', 'c5', 'd5', 'e5'] as const;
const NOTES = PITCHES.map(pitch => `note_${pitch}` as const);

export function Music({ stage }: MiniAppProps) {
  const sounds = useSounds(NOTES);
  const { haptics } = useServices();
  const gap = gapIn(stage);
  const pad = {
    width: Math.floor((stage.width - gap) / 2),
    height: Math.floor((stage.height - 3 * gap) / 4),
  };

  return (
    <View style={[styles.pads, { gap }]}>
      {NOTES.map((note, index) => {
        const { full, pastel, ink } = HUES[cycle(HUE_NAMES, index)];
        return (
          <ToyButton
            key={note}
            testID={`pad-${index}`}
            label={`Note ${index + 1} of ${NOTES.length}`}
            instant
            style={[
              styles.pad,
              pad,
              { backgroundColor: pastel, borderColor: full },
            ]}
            heldStyle={{ backgroundColor: full }}
            onPress={() => {
              sounds.play(note);
              haptics.gentleTap();
            }}
          >
            <Music2
              size={pad.height * (0.5 - index * 0.035)}
              color={ink}
              strokeWidth={2.6}
            />
          </ToyButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pads: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap' },
  pad: { borderRadius: 28, borderWidth: 5, borderBottomWidth: 12 },
});

import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { PictureButton } from '../../components/ToyButton/PictureButton';
import { HUES, TOY } from '../../constants/palette';
import { useSounds } from '../../hooks/useSounds';
import type { MiniAppProps } from '../../types/miniApp';
import { CENTRED, disc } from '../../utils/shapes';
import { Call } from './Call';
import { CALLERS, type Caller } from './callers';

export function Calls({ stage, live }: MiniAppProps) {
  const sounds = useSounds(['hang_up']);
  const [calling, setCalling] = useState<Caller | null>(null);

  function hangUp() {
    setCalling(null);
    sounds.play('hang_up');
  }

  return calling ? (
    <Call caller={calling} stage={stage} live={live} onHangUp={hangUp} />
  ) : (
    <ToyGrid items={CALLERS} area={stage}>
      {(caller, cell) => (
        <PictureButton
          testID={`call-${caller.name}`}
          label={`Call the ${caller.name}`}
          picture={caller.name}
          hue={caller.hue}
          size={cell}
          changesScreen
          onPress={() => setCalling(caller)}
        >
          <View style={[styles.receiver, disc(cell * 0.24, HUES.green.full)]}>
            <Phone size={cell * 0.12} color={TOY.paper} fill={TOY.paper} />
          </View>
        </PictureButton>
      )}
    </ToyGrid>
  );
}

const styles = StyleSheet.create({
  receiver: {
    position: 'absolute',
    right: '6%',
    bottom: '6%',
    ...CENTRED,
  },
});

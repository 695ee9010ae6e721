import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import mouths from '../../assets/mouths.json';
import { lessRows } from '../../components/ChildShell/Stage';
import { Picture } from '../../components/Picture/Picture';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { through, useSway } from '../../hooks/useMotion';
import { useSounds } from '../../hooks/useSounds';
import { useTimeout } from '../../hooks/useTimeout';
import type { MiniAppProps } from '../../types/miniApp';
import { CENTRED, disc } from '../../utils/shapes';
import type { Caller } from './callers';

const RINGING_MS = 2400;

interface Props extends MiniAppProps {
  caller: Caller;
  onHangUp(): void;
}

export function Call({ caller: { name, hue }, stage, live, onHangUp }: Props) {
  const sounds = useSounds();
  const [answered, setAnswered] = useState(false);
  const ring = useSway(live && !answered, 800);
  const chatter = useSway(live && answered, 420);
  useTimeout(() => setAnswered(true), live ? RINGING_MS : null);
  useEffect(() => {
    if (live) {
      sounds.say(answered ? `voice_${name}` : 'ring', { loop: true });
    }
  }, [sounds, live, answered, name]);

  const room = lessRows(stage, TOY_SIZE.main);
  const halo = Math.min(room.width, room.height) * 0.86;
  const unit = (halo * 0.72) / 32;
  const mouth = {
    ...disc(4.4 * unit, HUES.red.ink),
    left: (mouths[name].x - 2.2) * unit,
    top: (mouths[name].y - 1.8) * unit,
    transform: [{ scaleY: through(chatter, [0.8, 0.25]) }],
  };

  return (
    <>
      <View
        testID={answered ? 'call-talking' : 'call-ringing'}
        accessible
        role="img"
        aria-label={answered ? `The ${name} is talking` : 'Ringing'}
        style={[room, CENTRED]}
      >
        <Animated.View
          style={[
            styles.over,
            disc(halo, HUES[hue].pastel),
            { transform: [{ scale: through(ring, [1, 1.1]) }] },
          ]}
        />
        <View>
          <Picture name={name} size={32 * unit} />
          {answered && (
            <Animated.View testID="mouth" style={[styles.over, mouth]} />
          )}
        </View>
        {!answered && (
          <Animated.View
            style={[
              styles.over,
              disc(halo * 0.3, HUES.green.full),
              CENTRED,
              {
                transform: [
                  { translateX: halo * 0.34 },
                  { translateY: halo * 0.34 },
                  { rotate: through(ring, ['-14deg', '14deg']) },
                ],
              },
            ]}
          >
            <Phone size={halo * 0.15} color={TOY.paper} fill={TOY.paper} />
          </Animated.View>
        )}
      </View>
      <ToyButton
        testID="hang-up"
        label="Hang up"
        changesScreen
        style={styles.hangUp}
        onPress={onHangUp}
      >
        <View style={styles.receiverDown}>
          <Phone size={52} color={TOY.paper} fill={TOY.paper} />
        </View>
      </ToyButton>
    </>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute' },
  hangUp: { ...disc(TOY_SIZE.main, HUES.red.full), width: 2 * TOY_SIZE.main },
  receiverDown: { transform: [{ rotate: '135deg' }] },
});

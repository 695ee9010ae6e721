import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { PillButton } from '../../components/Buttons/PillButton';
import { HeroPage } from '../../components/ParentPage/HeroPage';
import { Mascot } from '../../components/Picture/Picture';
import { RowGroup } from '../../components/Rows/RowGroup';
import { SharingRow } from '../../components/Rows/SharingRow';
import { usePictureHeight } from '../../hooks/usePictureHeight';
import { useStoreDispatch } from '../../hooks/useStore';
import { settingsChanged } from '../../redux/slices/settingsSlice';
import { BatterySketch, CornerSketch } from './components/Sketches';

const POINTS = [
  {
    Sketch: BatterySketch,
    title: 'The battery is the timer',
    text: 'You set the playtime. When the battery runs out, Tuckaphone falls asleep.',
  },
  {
    Sketch: CornerSketch,
    title: 'Your way out',
    text: 'Hold the top right corner with one finger for 3 seconds, even when the screen is black.',
  },
];

export function WelcomeScreen() {
  const dispatch = useStoreDispatch();
  return (
    <HeroPage
      testID="welcome-screen"
      hero={
        <View style={styles.greeting}>
          <Mascot mood="awake" height={usePictureHeight(40, 160)} />
          <AppText role="heading" variant="title" tone="onHero" centred>
            Meet Tuckaphone
          </AppText>
          <AppText tone="onHeroMuted" centred>
            A calm pretend phone, with no ads, points or autoplay.
          </AppText>
        </View>
      }
      card={POINTS.map(({ Sketch, title, text }) => (
        <View key={title} style={styles.point}>
          <Sketch />
          <View style={styles.words}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="note" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    >
      <RowGroup>
        <SharingRow detail="Simple counts, never photos. On unless you turn it off." />
      </RowGroup>
      {/* Below the switch, not pinned, so that nobody starts without having seen it. */}
      <PillButton
        testID="welcome-done"
        label="Get started"
        style={styles.done}
        onPress={() => dispatch(settingsChanged({ onboardingDone: true }))}
      />
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: 6 },
  point: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1, gap: 2 },
  done: { marginTop: 'auto' },
});

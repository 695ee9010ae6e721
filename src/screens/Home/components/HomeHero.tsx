import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Tappable } from '../../../components/Buttons/Tappable';
import { Mascot } from '../../../components/Picture/Picture';
import { usePalette, useSheet } from '../../../hooks/usePalette';
import { usePictureHeight } from '../../../hooks/usePictureHeight';
import { useStoreSelector } from '../../../hooks/useStore';
import { selectPro } from '../../../redux/slices/entitlementSlice';
import { selectSettings } from '../../../redux/slices/settingsSlice';
import { countOf } from '../../../utils/format';
import { heroSheet } from './HomeHero.styles';

export function HomeHero({ onSettings }: { onSettings(): void }) {
  const styles = useSheet(heroSheet);
  const palette = usePalette();
  const pro = useStoreSelector(selectPro);
  const { enabledMiniApps } = useStoreSelector(selectSettings);
  const mascotHeight = usePictureHeight(72, 160);

  return (
    <>
      <View style={styles.spread}>
        <AppText role="heading" variant="title" tone="onHero">
          Tuckaphone
        </AppText>
        <Tappable
          testID="open-settings"
          aria-label="Settings"
          style={styles.gear}
          onPress={onSettings}
        >
          <Settings size={26} color={palette.onHero} />
        </Tappable>
      </View>
      <View style={styles.mascotRow}>
        <Mascot mood="dozing" height={mascotHeight} />
        <AppText variant="heading" tone="onHeroMuted">
          {'A little play,\nthen off to sleep.'}
        </AppText>
      </View>
      <View style={[styles.spread, styles.figures]}>
        <AppText testID="mini-app-count" variant="label" tone="onHero">
          {countOf(enabledMiniApps.length, 'mini-app')} on
        </AppText>
        <View style={styles.plan}>
          <AppText testID="plan-badge" variant="capitals" tone="amber">
            {pro ? 'Pro' : 'Free'}
          </AppText>
        </View>
      </View>
    </>
  );
}

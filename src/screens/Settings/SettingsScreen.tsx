import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText/AppText';
import { DurationSlider } from '../../components/DurationSlider/DurationSlider';
import {
  NoRoomNotice,
  UnsavedSettingsNotice,
} from '../../components/Notice/StorageNotices';
import { ParentPage } from '../../components/ParentPage/ParentPage';
import { RowGroup } from '../../components/Rows/RowGroup';
import { InfoRow, LinkRow, SwitchRow } from '../../components/Rows/Rows';
import { SharingRow } from '../../components/Rows/SharingRow';
import { MINI_APP_IDS } from '../../constants/miniApps';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import {
  selectSettings,
  selectUnsaved,
  settingsChanged,
} from '../../redux/slices/settingsSlice';
import type { ParentScreenProps } from '../../types/routes';
import type { UsageFact } from '../../types/usage';
import { MediaRows } from './components/MediaRows';
import { PlanRows } from './components/PlanRows';
import { useCloseWhenLeft } from './useCloseWhenLeft';

/** Typed by event name, so that no event can be added without telling parents. */
const WHAT_IS_SHARED: Record<UsageFact['name'], string> = {
  app_opened: 'That the app was opened',
  playtime_started: 'A playtime’s length, and if the lock was on',
  playtime_finished: 'How a playtime ended',
  mini_app_opened: 'Which mini-apps were opened',
  paywall_opened: 'That the Pro page was opened',
  purchase_finished: 'Whether a purchase went through',
};

const SHARED_LIST = [
  ...Object.values(WHAT_IS_SHARED),
  'The time of each, and a random install id',
]
  .map(line => `• ${line}`)
  .join('\n');

export function SettingsScreen({ navigation }: ParentScreenProps<'Settings'>) {
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSettings);
  const unsaved = useStoreSelector(selectUnsaved);
  const openPaywall = () => navigation.navigate('Paywall', { checked: true });
  useCloseWhenLeft(() => navigation.popToTop());

  return (
    <ParentPage
      testID="settings-screen"
      title="Settings"
      onBack={navigation.goBack}
      footer={unsaved && <UnsavedSettingsNotice />}
    >
      <NoRoomNotice />
      <RowGroup title="Playtime">
        <LinkRow
          testID="open-mini-apps"
          icon={LayoutGrid}
          label="Mini-apps"
          detail={`${settings.enabledMiniApps.length} of ${MINI_APP_IDS.length} on`}
          onPress={() => navigation.navigate('MiniAppPicker')}
        />
        <SwitchRow
          testID="sounds"
          icon={Volume2}
          tint="green"
          label="Sounds"
          detail="Music, voices and videos"
          on={settings.soundsOn}
          onChange={soundsOn => dispatch(settingsChanged({ soundsOn }))}
        />
        <View style={styles.slider}>
          <DurationSlider
            name="default-duration"
            label="Default"
            minutes={settings.defaultDurationMin}
            onChange={defaultDurationMin =>
              dispatch(settingsChanged({ defaultDurationMin }))
            }
            onLockedStop={openPaywall}
          />
        </View>
      </RowGroup>
      <MediaRows onFamilyMedia={() => navigation.navigate('FamilyMedia')} />
      <PlanRows onPaywall={openPaywall} />
      <RowGroup title="Sharing">
        <SharingRow detail="Turning it off also deletes anything not yet sent." />
        <InfoRow label="What is shared" detail={SHARED_LIST} />
      </RowGroup>
      <RowGroup title="About">
        <LinkRow
          testID="open-privacy"
          icon={ShieldCheck}
          tint="green"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          testID="open-credits"
          icon={Heart}
          tint="red"
          label="Credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <AppText variant="note" tone="muted" centred>
        Tuckaphone {version}
      </AppText>
    </ParentPage>
  );
}

const styles = StyleSheet.create({ slider: { padding: 16, paddingBottom: 8 } });

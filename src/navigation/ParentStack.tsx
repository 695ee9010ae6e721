import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DAY } from '../constants/palette';
import { usePalette } from '../hooks/usePalette';
import { useStoreSelector } from '../hooks/useStore';
import { selectSettings } from '../redux/slices/settingsSlice';
import { CreditsScreen } from '../screens/Credits/CreditsScreen';
import { FamilyMediaScreen } from '../screens/FamilyMedia/FamilyMediaScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LockGuideScreen } from '../screens/LockGuide/LockGuideScreen';
import { MediaPreviewScreen } from '../screens/MediaPreview/MediaPreviewScreen';
import { MiniAppPickerScreen } from '../screens/MiniAppPicker/MiniAppPickerScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SettingsGateScreen } from '../screens/SettingsGate/SettingsGateScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import type { ParentRoutes } from '../types/routes';
import { EVERY_SCREEN } from './screenOptions';

const { Navigator, Screen } = createNativeStackNavigator<ParentRoutes>();

const OVER_HERO = { statusBarStyle: 'light' } as const;

export function ParentStack() {
  const palette = usePalette();
  const welcomed = useStoreSelector(
    state => selectSettings(state).onboardingDone,
  );
  return (
    <NavigationContainer>
      <Navigator
        screenOptions={{
          ...EVERY_SCREEN,
          statusBarStyle: palette === DAY ? 'dark' : 'light',
          statusBarHidden: false,
          navigationBarHidden: false,
          contentStyle: { backgroundColor: palette.page },
        }}
      >
        {welcomed ? (
          <>
            <Screen name="Home" component={HomeScreen} options={OVER_HERO} />
            <Screen name="LockGuide" component={LockGuideScreen} />
            <Screen name="SettingsGate" component={SettingsGateScreen} />
            <Screen name="Settings" component={SettingsScreen} />
            <Screen name="MiniAppPicker" component={MiniAppPickerScreen} />
            <Screen name="FamilyMedia" component={FamilyMediaScreen} />
            <Screen
              name="MediaPreview"
              component={MediaPreviewScreen}
              // Scrubbing to the right must not swipe the screen away.
              options={{ gestureEnabled: false }}
            />
            <Screen name="Privacy" component={PrivacyScreen} />
            <Screen name="Credits" component={CreditsScreen} />
            <Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Screen
            name="Welcome"
            component={WelcomeScreen}
            options={OVER_HERO}
          />
        )}
      </Navigator>
    </NavigationContainer>
  );
}

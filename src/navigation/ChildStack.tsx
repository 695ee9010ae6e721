import { NavigationContainer, StackActions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { ChildShell } from '../components/ChildShell/ChildShell';
import { TOY } from '../constants/palette';
import { useSwallowBack } from '../hooks/useSwallowBack';
import { MiniAppScreen } from '../screens/MiniApp/MiniAppScreen';
import { PlayHomeScreen } from '../screens/PlayHome/PlayHomeScreen';
import { SleepScreen } from '../screens/Sleep/SleepScreen';
import type { ChildRoutes } from '../types/routes';
import { childScreenOn } from './screenOptions';

const Play = createNativeStackNavigator<ChildRoutes>();
const Night = createNativeStackNavigator<{ Sleep: undefined }>();

const inShell: NativeStackNavigatorProps['layout'] = ({
  children,
  state,
  navigation,
}) => (
  <ChildShell
    onHome={
      state.index > 0
        ? () => navigation.dispatch(StackActions.popToTop())
        : null
    }
  >
    {children}
  </ChildShell>
);

export function ChildStack() {
  useSwallowBack();
  return (
    <NavigationContainer>
      <Play.Navigator
        screenOptions={childScreenOn(TOY.ground)}
        layout={inShell}
      >
        <Play.Screen name="PlayHome" component={PlayHomeScreen} />
        <Play.Screen name="MiniApp" component={MiniAppScreen} />
      </Play.Navigator>
    </NavigationContainer>
  );
}

/** A stack of one, because it is a stack's screen that hides the system bars. */
export function SleepStack() {
  useSwallowBack();
  return (
    <NavigationContainer>
      <Night.Navigator screenOptions={childScreenOn(TOY.black)}>
        <Night.Screen name="Sleep" component={SleepScreen} />
      </Night.Navigator>
    </NavigationContainer>
  );
}

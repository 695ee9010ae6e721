import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const EVERY_SCREEN: NativeStackNavigationOptions = {
  title: 'Tuckaphone',
  headerShown: false,
};

export const childScreenOn = (
  backgroundColor: string,
): NativeStackNavigationOptions => ({
  ...EVERY_SCREEN,
  animation: 'none',
  gestureEnabled: false,
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor },
});

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MiniAppId } from '../constants/miniApps';

export type ParentRoutes = {
  Welcome: undefined;
  Home: undefined;
  LockGuide: { minutes: number };
  SettingsGate: undefined;
  Settings: undefined;
  MiniAppPicker: undefined;
  FamilyMedia: undefined;
  MediaPreview: { id: string };
  Privacy: undefined;
  Credits: undefined;
  /** `checked`: the parent has just passed the Grown-up Check. */
  Paywall: { checked: boolean };
};

export type ChildRoutes = {
  PlayHome: undefined;
  MiniApp: { id: MiniAppId };
};

export type ParentScreenProps<Name extends keyof ParentRoutes> =
  NativeStackScreenProps<ParentRoutes, Name>;

export type ChildScreenProps<Name extends keyof ChildRoutes> =
  NativeStackScreenProps<ChildRoutes, Name>;

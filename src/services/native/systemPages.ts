import { Linking, Platform } from 'react-native';
import type { SystemPage, SystemPages } from '../SystemPages';

type Openers = Record<SystemPage, () => Promise<void>>;

const appSettings = () => Linking.openSettings();

const IOS: Openers = {
  appSettings,
  // iOS has no public link to Guided Access.
  lockSettings: appSettings,
  subscriptions: () =>
    Linking.openURL('https://apps.apple.com/account/subscriptions'),
};

const ANDROID: Openers = {
  appSettings,
  lockSettings: () => Linking.sendIntent('android.settings.SECURITY_SETTINGS'),
  subscriptions: () =>
    Linking.openURL('https://play.google.com/store/account/subscriptions'),
};

export const systemPages: SystemPages = {
  open: page => (Platform.OS === 'ios' ? IOS : ANDROID)[page](),
};

import type { ViewProps } from 'react-native';

const ACTIVATE = [{ name: 'activate' }];

/** What a screen reader needs to find and press something that reads raw touches. */
export const spokenButton = (
  label: string,
  activate: () => void,
): ViewProps => ({
  accessible: true,
  role: 'button',
  'aria-label': label,
  accessibilityActions: ACTIVATE,
  onAccessibilityAction: activate,
});

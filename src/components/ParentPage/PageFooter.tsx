import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheet } from '../../hooks/usePalette';
import { pageSheet } from './ParentPage.styles';

/** Keeps a page's main action in reach, and the page clear of the home bar. */
export function PageFooter({ children }: { children: ReactNode }) {
  const styles = useSheet(pageSheet);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: bottom }}>
      {children && (
        <View style={[styles.column, styles.actions]}>{children}</View>
      )}
    </View>
  );
}

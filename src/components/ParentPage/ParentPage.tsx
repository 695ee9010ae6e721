import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Buttons/Tappable';
import { PageFooter } from './PageFooter';
import { pageSheet } from './ParentPage.styles';

interface Props {
  testID: string;
  title: string;
  onBack(): void;
  /** The children scroll by themselves, or fill the page. */
  bare?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function ParentPage({
  testID,
  title,
  onBack,
  bare,
  footer,
  children,
}: Props) {
  const styles = useSheet(pageSheet);
  const palette = usePalette();
  const { top } = useSafeAreaInsets();

  return (
    <View testID={testID} style={[styles.page, { paddingTop: top }]}>
      <View style={[styles.column, styles.titleBar]}>
        <Tappable
          testID="back"
          aria-label="Back"
          style={styles.back}
          onPress={onBack}
        >
          <ChevronLeft size={24} strokeWidth={2.5} color={palette.ink} />
        </Tappable>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {bare ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.column, styles.sections]}
        >
          {children}
        </ScrollView>
      )}
      <PageFooter>{footer}</PageFooter>
    </View>
  );
}

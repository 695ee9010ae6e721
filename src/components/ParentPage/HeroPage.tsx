import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheet } from '../../hooks/usePalette';
import { PageFooter } from './PageFooter';
import { pageSheet } from './ParentPage.styles';

interface Props {
  testID: string;
  hero: ReactNode;
  /** Rises into the hero. */
  card: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroPage({ testID, hero, card, footer, children }: Props) {
  const styles = useSheet(pageSheet);
  const { top } = useSafeAreaInsets();
  return (
    <View testID={testID} style={styles.page}>
      <View style={[styles.underStatusBar, { height: top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <View style={styles.hero}>
          <View style={[styles.column, styles.heroContent]}>{hero}</View>
        </View>
        <View style={[styles.column, styles.grow, styles.belowHero]}>
          <View style={styles.risingCard}>{card}</View>
          {children}
        </View>
      </ScrollView>
      <PageFooter>{footer}</PageFooter>
    </View>
  );
}

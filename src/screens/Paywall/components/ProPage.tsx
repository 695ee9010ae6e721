import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { ParentPage } from '../../../components/ParentPage/ParentPage';
import { Mascot } from '../../../components/Picture/Picture';
import { FREE_MINUTES, PRO_MINUTES } from '../../../rules/duration';

interface Props {
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function ProPage({ children, ...page }: Props) {
  const tall = useWindowDimensions().height >= 720;
  return (
    <ParentPage testID="paywall" title="Go Pro" {...page}>
      <View style={styles.pitch}>
        {tall && <Mascot mood="awake" height={128} />}
        <AppText variant="heading" centred>
          Playtime up to {PRO_MINUTES} minutes
        </AppText>
        <AppText tone="muted" centred>
          Every mini-app is free, for {FREE_MINUTES} minutes at a time. Pro only
          makes the battery bigger.
        </AppText>
      </View>
      {children}
    </ParentPage>
  );
}

const styles = StyleSheet.create({ pitch: { alignItems: 'center', gap: 8 } });

import { View } from 'react-native';
import { useSheet } from '../../../hooks/usePalette';
import { familySheet } from '../FamilyMediaScreen.styles';

export function Gauge({ fraction }: { fraction: number }) {
  const styles = useSheet(familySheet);
  return (
    <View style={styles.gauge}>
      <View style={[styles.gaugeFill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { useSheet } from '../../../hooks/usePalette';
import { useStoreSelector } from '../../../hooks/useStore';
import { selectChildItems } from '../../../redux/slices/mediaSlice';
import { MOST_ITEMS } from '../../../rules/mediaLimits';
import { countOf, formatSize } from '../../../utils/format';
import { familySheet } from '../FamilyMediaScreen.styles';
import { Gauge } from './Gauge';

export function ShelfFigures() {
  const styles = useSheet(familySheet);
  const { items, status } = useStoreSelector(state => state.media);
  const childPhotos = useStoreSelector(selectChildItems).length;
  const bytes = items.reduce((sum, item) => sum + item.bytes, 0);
  return (
    status === 'ready' && (
      <View style={styles.figures}>
        <View style={styles.spread}>
          <AppText testID="media-count" variant="strong" tone="violet">
            {items.length} of {MOST_ITEMS}
          </AppText>
          <AppText variant="note" tone="violet">
            {formatSize(bytes)} used
          </AppText>
        </View>
        <Gauge fraction={items.length / MOST_ITEMS} />
        {childPhotos > 0 && (
          <AppText variant="note" tone="violet">
            Includes {countOf(childPhotos, 'child photo')}, not shown here.
          </AppText>
        )}
      </View>
    )
  );
}

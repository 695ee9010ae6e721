import { StyleSheet, View } from 'react-native';
import { HUES, TOY } from '../../constants/palette';
import type { Addition } from '../../services/media/mediaLibrary';
import type { Size } from '../../types/geometry';
import { CENTRED } from '../../utils/shapes';
import { FullPicture } from '../Picture/CalmPicture';
import { MediaThumb } from './MediaThumb';

/** Covers its parent with the picture just kept, or with the full box if it was not. */
export function Glimpse({
  addition,
  over,
}: {
  addition: Addition;
  over: Size;
}) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {'item' in addition ? (
        <View
          testID="glimpse"
          accessible
          role="img"
          aria-label="Kept in Photos"
          style={styles.print}
        >
          <MediaThumb
            item={addition.item}
            size={Math.min(over.width, over.height) * 0.7}
          />
        </View>
      ) : (
        <FullPicture />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...CENTRED, borderRadius: 24, backgroundColor: HUES.yellow.pastel },
  print: {
    padding: 10,
    borderRadius: 28,
    backgroundColor: TOY.paper,
    transform: [{ rotate: '-4deg' }],
  },
});

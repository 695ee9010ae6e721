import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Tappable } from '../../../components/Buttons/Tappable';
import { describeItem, MediaThumb } from '../../../components/Media/MediaThumb';
import { usePalette, useSheet } from '../../../hooks/usePalette';
import type { MediaItem } from '../../../types/media';
import { formatLength } from '../../../utils/format';
import { familySheet } from '../FamilyMediaScreen.styles';

interface Props {
  item: MediaItem;
  size: number;
  onOpen(): void;
  onDelete(): void;
}

export function FamilyTile({ item, size, onOpen, onDelete }: Props) {
  const styles = useSheet(familySheet);
  const { ink } = usePalette();
  return (
    <View>
      <Tappable
        testID="media-tile"
        aria-label={describeItem(item)}
        onPress={onOpen}
      >
        <MediaThumb item={item} size={size} />
        {item.durationSec !== null && (
          <View style={styles.length}>
            <Play size={11} color={ink} fill={ink} />
            <AppText variant="note" maxFontSizeMultiplier={1.5}>
              {formatLength(item.durationSec)}
            </AppText>
          </View>
        )}
      </Tappable>
      <Tappable
        testID="delete-media"
        aria-label={`Delete this ${item.type}`}
        style={styles.binReach}
        onPress={onDelete}
      >
        <View style={styles.bin}>
          <Trash size={16} color={ink} />
        </View>
      </Tappable>
    </View>
  );
}

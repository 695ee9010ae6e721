import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { PillButton } from '../../../components/Buttons/PillButton';
import { Picture } from '../../../components/Picture/Picture';
import { useSheet } from '../../../hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { refreshLibrary } from '../../../redux/thunks/media';
import { LONGEST_VIDEO_SEC, MOST_BYTES } from '../../../rules/mediaLimits';
import { formatSize } from '../../../utils/format';
import { familySheet } from '../FamilyMediaScreen.styles';

const WORDS = {
  loading: ['Opening the library…', 'This takes only a moment.'],
  unreadable: [
    'The library could not be opened',
    'Nothing has been deleted. Please try again.',
  ],
  ready: [
    'Add some familiar faces',
    `Pick photos, and videos of up to ${LONGEST_VIDEO_SEC / 60} minutes and ${formatSize(MOST_BYTES.video)}. Your child sees only what you add here.`,
  ],
};

export function EmptyShelf() {
  const styles = useSheet(familySheet);
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(state => state.media.status);
  const [title, text] = WORDS[status];
  return (
    <View testID="media-empty" style={styles.empty}>
      <View style={styles.halo}>
        <Picture name="framedPicture" size={76} />
      </View>
      <AppText variant="heading" centred>
        {title}
      </AppText>
      <AppText tone="muted" centred>
        {text}
      </AppText>
      {status === 'unreadable' && (
        <PillButton
          look="soft"
          label="Try again"
          onPress={() => dispatch(refreshLibrary())}
        />
      )}
    </View>
  );
}

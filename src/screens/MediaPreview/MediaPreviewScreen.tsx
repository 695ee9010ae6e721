import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/Buttons/PillButton';
import { DeleteFamilyItemDialog } from '../../components/Dialog/DeleteDialog';
import { MediaView } from '../../components/Media/MediaView';
import { VideoControls } from '../../components/Media/VideoControls';
import { ParentPage } from '../../components/ParentPage/ParentPage';
import { PAGE_COLUMN } from '../../components/ParentPage/ParentPage.styles';
import { useStoreSelector } from '../../hooks/useStore';
import { useVideoPlayer } from '../../hooks/useVideoPlayer';
import type { ParentScreenProps } from '../../types/routes';

export function MediaPreviewScreen({
  navigation,
  route,
}: ParentScreenProps<'MediaPreview'>) {
  const item = useStoreSelector(state =>
    state.media.items.find(({ id }) => id === route.params.id),
  );
  const player = useVideoPlayer(item);
  const [deleting, setDeleting] = useState(false);
  useEffect(() => {
    if (!item) {
      navigation.goBack();
    }
  }, [item, navigation]);

  function askToDelete() {
    player?.send({ type: 'interrupted' });
    setDeleting(true);
  }

  return (
    item && (
      <ParentPage
        bare
        testID="media-preview"
        title="Preview"
        onBack={navigation.goBack}
        footer={
          <PillButton
            testID="delete-previewed"
            look="danger"
            icon={Trash}
            label="Delete"
            onPress={askToDelete}
          />
        }
      >
        <View style={styles.viewer}>
          <MediaView item={item} player={player} />
          {player && <VideoControls player={player} />}
        </View>
        {deleting && (
          <DeleteFamilyItemDialog
            item={item}
            onClose={() => setDeleting(false)}
          />
        )}
      </ParentPage>
    )
  );
}

const styles = StyleSheet.create({
  viewer: { ...PAGE_COLUMN, flex: 1, gap: 12, paddingBottom: 4 },
});

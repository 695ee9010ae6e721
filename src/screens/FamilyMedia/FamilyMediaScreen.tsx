import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { DeleteFamilyItemDialog } from '../../components/Dialog/DeleteDialog';
import { Measured } from '../../components/Measured/Measured';
import { NoRoomNotice } from '../../components/Notice/StorageNotices';
import { ParentPage } from '../../components/ParentPage/ParentPage';
import { PAGE } from '../../constants/sizes';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useSheet } from '../../hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { selectImporting } from '../../redux/slices/importSlice';
import { selectFamilyItems } from '../../redux/slices/mediaSlice';
import { dismissImportReport } from '../../redux/thunks/media';
import type { MediaItem } from '../../types/media';
import type { ParentScreenProps } from '../../types/routes';
import { EmptyShelf } from './components/EmptyShelf';
import { FamilyTile } from './components/FamilyTile';
import { ImportButton } from './components/ImportButton';
import { ImportReport } from './components/ImportReport';
import { ShelfFigures } from './components/ShelfFigures';
import { familySheet, TILE_GAP } from './FamilyMediaScreen.styles';

export function FamilyMediaScreen({
  navigation,
}: ParentScreenProps<'FamilyMedia'>) {
  const styles = useSheet(familySheet);
  const dispatch = useStoreDispatch();
  const items = useStoreSelector(selectFamilyItems);
  const importing = useStoreSelector(selectImporting);
  const [deleting, setDeleting] = useState<MediaItem | null>(null);
  const list = useRef<FlatList<MediaItem>>(null);
  useLibraryRefresh();
  useEffect(() => () => dispatch(dismissImportReport()), [dispatch]);
  // New items and the batch's report both arrive at the top.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [importing]);

  return (
    <ParentPage
      bare
      testID="family-media"
      title="Family media"
      onBack={navigation.goBack}
      footer={<ImportButton />}
    >
      <Measured style={styles.fill}>
        {({ width }) => {
          const columns = width < 360 ? 2 : 3;
          const across = Math.min(width, PAGE.widest) - 2 * PAGE.gutter;
          const size = Math.floor((across + TILE_GAP) / columns - TILE_GAP);
          return (
            <FlatList
              ref={list}
              key={columns}
              tabIndex={0}
              data={items}
              numColumns={columns}
              windowSize={5}
              initialNumToRender={6}
              contentContainerStyle={styles.list}
              columnWrapperStyle={styles.tiles}
              ListHeaderComponent={
                <View style={styles.tiles}>
                  <ShelfFigures />
                  <ImportReport />
                  <NoRoomNotice />
                </View>
              }
              ListEmptyComponent={EmptyShelf}
              renderItem={({ item }) => (
                <FamilyTile
                  item={item}
                  size={size}
                  onOpen={() =>
                    navigation.navigate('MediaPreview', { id: item.id })
                  }
                  onDelete={() => setDeleting(item)}
                />
              )}
            />
          );
        }}
      </Measured>
      {deleting && (
        <DeleteFamilyItemDialog
          item={deleting}
          onClose={() => setDeleting(null)}
        />
      )}
    </ParentPage>
  );
}

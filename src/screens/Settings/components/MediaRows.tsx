import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DeleteDialog } from '../../../components/Dialog/DeleteDialog';
import { RowGroup } from '../../../components/Rows/RowGroup';
import { LinkRow } from '../../../components/Rows/Rows';
import { useLibraryRefresh } from '../../../hooks/useLibraryRefresh';
import { useCameraAccess } from '../../../hooks/usePhoneStatus';
import { useServices } from '../../../hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import {
  selectChildItems,
  selectFamilyItems,
} from '../../../redux/slices/mediaSlice';
import { asTrip, visitSystemPage } from '../../../redux/thunks/trips';
import { countOf } from '../../../utils/format';

export function MediaRows({ onFamilyMedia }: { onFamilyMedia(): void }) {
  const dispatch = useStoreDispatch();
  const { camera } = useServices();
  const familyItems = useStoreSelector(selectFamilyItems);
  const childItems = useStoreSelector(selectChildItems);
  const [access, refreshAccess] = useCameraAccess();
  const [deleting, setDeleting] = useState(false);
  const childPhotos = countOf(childItems.length, 'child photo');
  useLibraryRefresh();

  const cameraRows = {
    granted: { detail: 'Allowed' },
    noCamera: { detail: 'No camera was found' },
    unasked: {
      detail: 'Not allowed yet. Tap to allow.',
      onPress: () =>
        dispatch(asTrip(() => camera.ask())).then(refreshAccess, refreshAccess),
    },
    denied: {
      detail: 'Off. Allow it in the phone’s settings.',
      onPress: () => dispatch(visitSystemPage('appSettings')),
    },
  };

  return (
    <>
      <RowGroup title="Photos and videos">
        <LinkRow
          testID="open-family-media"
          icon={Images}
          tint="amber"
          label="Family media"
          detail={
            familyItems.length > 0
              ? countOf(familyItems.length, 'item')
              : 'Add your own photos and videos'
          }
          onPress={onFamilyMedia}
        />
        <LinkRow
          testID="camera-access"
          icon={Camera}
          tint="blue"
          label="Camera access"
          {...(access && cameraRows[access])}
        />
        <LinkRow
          testID="delete-child-photos"
          icon={Trash}
          tint="red"
          label="Delete child photos"
          detail={
            childItems.length > 0
              ? `${childPhotos}, drawings included`
              : 'None yet'
          }
          onPress={childItems.length > 0 ? () => setDeleting(true) : undefined}
        />
      </RowGroup>
      {deleting && (
        <DeleteDialog
          items={childItems}
          title={`Delete ${childPhotos}?`}
          message="Your child’s photos and drawings exist only here, and cannot be brought back. Family media stays."
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useStoreDispatch } from '../../hooks/useStore';
import { deleteItems } from '../../redux/thunks/media';
import type { MediaItem } from '../../types/media';
import { Notice } from '../Notice/Notice';
import { Dialog } from './Dialog';

interface Props {
  items: MediaItem[];
  title: string;
  message: string;
  onClose(): void;
}

export function DeleteDialog({ items, onClose, ...words }: Props) {
  const dispatch = useStoreDispatch();
  const { run, busy, failed } = useOneAtATime();
  const onPress = () => run(() => dispatch(deleteItems(items)).then(onClose));
  return (
    <Dialog
      {...words}
      confirm={{ label: 'Delete', look: 'danger', busy, onPress }}
      cancelLabel="Keep"
      onCancel={onClose}
    >
      {failed && (
        <Notice tint="red">
          The phone would not delete that. Please try again.
        </Notice>
      )}
    </Dialog>
  );
}

export function DeleteFamilyItemDialog({
  item,
  onClose,
}: {
  item: MediaItem;
  onClose(): void;
}) {
  return (
    <DeleteDialog
      items={[item]}
      title={`Delete this ${item.type}?`}
      message="It is removed from Tuckaphone. The original in your own library is not touched."
      onClose={onClose}
    />
  );
}

import { useStoreSelector } from '../../hooks/useStore';
import { selectNoRoom } from '../../redux/slices/mediaSlice';
import { MOST_ITEMS } from '../../rules/mediaLimits';
import { Notice } from './Notice';

const NO_ROOM = {
  libraryFull: {
    title: 'The library is full',
    advice: `It holds ${MOST_ITEMS} items, so no new photo, drawing or video can be kept. Delete some to make room.`,
  },
  phoneFull: {
    title: 'This phone is low on storage',
    advice:
      'No new photo, drawing or video can be kept until you free some space.',
  },
};

export function NoRoomNotice() {
  const noRoom = useStoreSelector(selectNoRoom);
  return (
    noRoom && (
      <Notice testID="no-room-notice" title={NO_ROOM[noRoom].title}>
        {NO_ROOM[noRoom].advice}
      </Notice>
    )
  );
}

export function UnsavedSettingsNotice() {
  return (
    <Notice
      testID="unsaved-notice"
      tint="red"
      title="Settings could not be saved"
    >
      They hold until Tuckaphone closes. Free some storage, then change a
      setting to save them.
    </Notice>
  );
}

export function NotStartedNotice() {
  return (
    <Notice
      testID="not-started-notice"
      tint="red"
      title="Playtime did not start"
    >
      The timer could not be saved. Free some storage and try again.
    </Notice>
  );
}

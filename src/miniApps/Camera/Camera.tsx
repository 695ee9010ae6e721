import { useState } from 'react';
import { CalmPicture, FullPicture } from '../../components/Picture/CalmPicture';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useCameraAccess } from '../../hooks/usePhoneStatus';
import { useStoreSelector } from '../../hooks/useStore';
import { selectNoRoom } from '../../redux/slices/mediaSlice';
import type { MiniAppProps } from '../../types/miniApp';
import { Viewfinder } from './Viewfinder';

export function Camera({ stage, live }: MiniAppProps) {
  const [access] = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const noRoom = useStoreSelector(selectNoRoom);
  useLibraryRefresh();

  if (noRoom) {
    return <FullPicture />;
  }
  if (failed || (access && access !== 'granted')) {
    return (
      <CalmPicture
        testID="camera-resting"
        picture="camera"
        label="The camera is resting"
        note={
          failed || access === 'noCamera'
            ? 'For grown-ups: no camera is available. You can turn Camera off in Settings.'
            : 'For grown-ups: allow camera access in Tuckaphone’s Settings.'
        }
      />
    );
  }
  return (
    // A new viewfinder after each pause, because the camera has to start again.
    <Viewfinder
      key={String(live)}
      stage={stage}
      live={live && access === 'granted'}
      onFailed={() => setFailed(true)}
    />
  );
}

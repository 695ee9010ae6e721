import { useEffect } from 'react';
import { Stage } from '../../components/ChildShell/Stage';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { CATALOG } from '../../miniApps/catalog';
import { usageNoted } from '../../redux/listeners/followUsage';
import { selectRunning } from '../../redux/slices/playtimeSlice';
import type { ChildScreenProps } from '../../types/routes';
import { SafetyNet } from './components/SafetyNet';

export function MiniAppScreen({ route }: ChildScreenProps<'MiniApp'>) {
  const { id } = route.params;
  const dispatch = useStoreDispatch();
  const live = useStoreSelector(selectRunning);
  const { View } = CATALOG[id];
  useEffect(() => {
    dispatch(usageNoted({ name: 'mini_app_opened', props: { miniApp: id } }));
  }, [dispatch, id]);

  return (
    <Stage testID={`screen-${id}`}>
      {stage => (
        <SafetyNet>
          <View stage={stage} live={live} />
        </SafetyNet>
      )}
    </Stage>
  );
}

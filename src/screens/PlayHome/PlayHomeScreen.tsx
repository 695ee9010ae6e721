import { Stage } from '../../components/ChildShell/Stage';
import { ToyGrid } from '../../components/Grid/ToyGrid';
import { PictureButton } from '../../components/ToyButton/PictureButton';
import { useStoreSelector } from '../../hooks/useStore';
import { CATALOG } from '../../miniApps/catalog';
import { selectSettings } from '../../redux/slices/settingsSlice';
import type { ChildScreenProps } from '../../types/routes';

export function PlayHomeScreen({ navigation }: ChildScreenProps<'PlayHome'>) {
  const { enabledMiniApps } = useStoreSelector(selectSettings);
  return (
    <Stage testID="play-home">
      {stage => (
        <ToyGrid items={enabledMiniApps} area={stage}>
          {(id, cell) => (
            <PictureButton
              testID={`mini-app-${id}`}
              label={CATALOG[id].name}
              picture={CATALOG[id].iconAsset}
              hue={CATALOG[id].hue}
              size={cell}
              changesScreen
              onPress={() => navigation.navigate('MiniApp', { id })}
            />
          )}
        </ToyGrid>
      )}
    </Stage>
  );
}

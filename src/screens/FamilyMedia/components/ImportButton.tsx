import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { PillButton } from '../../../components/Buttons/PillButton';
import { useSheet } from '../../../hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { importStopAsked } from '../../../redux/slices/importSlice';
import { importFamilyMedia } from '../../../redux/thunks/media';
import { familySheet } from '../FamilyMediaScreen.styles';
import { Gauge } from './Gauge';

export function ImportButton() {
  const styles = useSheet(familySheet);
  const dispatch = useStoreDispatch();
  const batch = useStoreSelector(state => state.importBatch);

  if (batch.step === 'copying') {
    return (
      <View style={styles.figures}>
        <View style={styles.spread}>
          <AppText
            testID="import-progress"
            role="status"
            variant="strong"
            tone="violet"
          >
            Adding {batch.current} of {batch.total}
          </AppText>
          <PillButton
            testID="import-stop"
            look="bare"
            label={batch.stopping ? 'Stopping…' : 'Stop'}
            onPress={() => dispatch(importStopAsked())}
          />
        </View>
        <Gauge fraction={(batch.current - 0.5) / batch.total} />
      </View>
    );
  }
  const picking = batch.step === 'picking';
  return (
    <PillButton
      testID="import-media"
      icon={Plus}
      label={picking ? 'Getting your picks…' : 'Add photos and videos'}
      busy={picking}
      onPress={() => dispatch(importFamilyMedia())}
    />
  );
}

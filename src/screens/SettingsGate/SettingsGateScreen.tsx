import { GrownUpCheck } from '../../components/GrownUpCheck/GrownUpCheck';
import type { ParentScreenProps } from '../../types/routes';

export function SettingsGateScreen({
  navigation,
}: ParentScreenProps<'SettingsGate'>) {
  return (
    <GrownUpCheck
      onPass={() => navigation.replace('Settings')}
      onBack={navigation.goBack}
    />
  );
}

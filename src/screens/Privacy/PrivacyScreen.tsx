import { ParentPage } from '../../components/ParentPage/ParentPage';
import { RowGroup } from '../../components/Rows/RowGroup';
import { InfoRow } from '../../components/Rows/Rows';
import type { ParentScreenProps } from '../../types/routes';

const PROMISES = {
  'No accounts, no ads':
    'Tuckaphone does not know who you or your child are. Play works with no connection.',
  'Pictures stay on this phone':
    'Photos, drawings and family videos are kept inside Tuckaphone. They are never uploaded, added to your gallery or included in backups, so removing the app removes them.',
  'Only what you choose':
    'Tuckaphone gets a copy of the items you pick. It cannot see the rest of your library.',
  'Only the camera':
    'The camera runs only in the Camera mini-app. Tuckaphone never uses the microphone, your location or your contacts, and its calls are pretend.',
  'Basic usage, if you allow it':
    'Settings lists everything that is shared. It carries a random install id and nothing about any picture. Turning sharing off deletes that id and anything not yet sent.',
  Purchases:
    'Your app store handles payment. Tuckaphone only asks it whether you have Pro.',
};

export function PrivacyScreen({ navigation }: ParentScreenProps<'Privacy'>) {
  return (
    <ParentPage
      testID="privacy-screen"
      title="Privacy"
      onBack={navigation.goBack}
    >
      <RowGroup>
        {Object.entries(PROMISES).map(([label, detail]) => (
          <InfoRow key={label} label={label} detail={detail} />
        ))}
      </RowGroup>
    </ParentPage>
  );
}

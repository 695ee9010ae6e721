import { ParentPage } from '../../components/ParentPage/ParentPage';
import { RowGroup } from '../../components/Rows/RowGroup';
import { InfoRow } from '../../components/Rows/Rows';
import { CREDITS } from '../../constants/credits';
import type { ParentScreenProps } from '../../types/routes';

export function CreditsScreen({ navigation }: ParentScreenProps<'Credits'>) {
  return (
    <ParentPage
      testID="credits-screen"
      title="Credits"
      onBack={navigation.goBack}
    >
      <RowGroup>
        {CREDITS.map(({ what, source, author, licence }) => (
          <InfoRow
            key={what}
            label={what}
            detail={[source, author, licence].join('\n')}
          />
        ))}
      </RowGroup>
    </ParentPage>
  );
}

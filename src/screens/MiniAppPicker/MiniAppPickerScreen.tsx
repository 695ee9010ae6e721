import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice/Notice';
import { UnsavedSettingsNotice } from '../../components/Notice/StorageNotices';
import { ParentPage } from '../../components/ParentPage/ParentPage';
import { Picture } from '../../components/Picture/Picture';
import { RowGroup } from '../../components/Rows/RowGroup';
import { SwitchRow } from '../../components/Rows/Rows';
import { MINI_APP_IDS, type MiniAppId } from '../../constants/miniApps';
import { HUES } from '../../constants/palette';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { CATALOG } from '../../miniApps/catalog';
import {
  selectSettings,
  selectUnsaved,
  settingsChanged,
} from '../../redux/slices/settingsSlice';
import { toggleMiniApp } from '../../rules/settings';
import type { ParentScreenProps } from '../../types/routes';
import { CENTRED, tile } from '../../utils/shapes';

export function MiniAppPickerScreen({
  navigation,
}: ParentScreenProps<'MiniAppPicker'>) {
  const dispatch = useStoreDispatch();
  const { enabledMiniApps } = useStoreSelector(selectSettings);
  const unsaved = useStoreSelector(selectUnsaved);
  const [refused, setRefused] = useState(false);

  function toggle(id: MiniAppId) {
    const next = toggleMiniApp(enabledMiniApps, id);
    setRefused(!next);
    if (next) {
      dispatch(settingsChanged({ enabledMiniApps: next }));
    }
  }

  return (
    <ParentPage
      testID="mini-app-picker"
      title="Mini-apps"
      onBack={navigation.goBack}
      footer={
        refused ? (
          <Notice testID="last-mini-app-note">
            At least one mini-app has to stay on, so that your child has
            something to play.
          </Notice>
        ) : (
          unsaved && <UnsavedSettingsNotice />
        )
      }
    >
      <RowGroup>
        {MINI_APP_IDS.map(id => {
          const { name, about, hue, iconAsset } = CATALOG[id];
          return (
            <SwitchRow
              key={id}
              testID={`toggle-${id}`}
              label={name}
              detail={about}
              picture={
                <View style={[tile(44, HUES[hue].pastel), CENTRED]}>
                  <Picture name={iconAsset} size={30} />
                </View>
              }
              on={enabledMiniApps.includes(id)}
              onChange={() => toggle(id)}
            />
          );
        })}
      </RowGroup>
    </ParentPage>
  );
}

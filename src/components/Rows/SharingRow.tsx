import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import {
  selectSettings,
  settingsChanged,
} from '../../redux/slices/settingsSlice';
import { SwitchRow } from './Rows';

export function SharingRow({ detail }: { detail: string }) {
  const dispatch = useStoreDispatch();
  return (
    <SwitchRow
      testID="usage-sharing"
      icon={ChartColumn}
      tint="blue"
      label="Share basic usage"
      detail={detail}
      on={useStoreSelector(selectSettings).usageSharingOn}
      onChange={usageSharingOn => dispatch(settingsChanged({ usageSharingOn }))}
    />
  );
}

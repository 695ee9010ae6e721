import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { connectionChanged } from '../../redux/listeners/followUsage';
import { useStoreDispatch } from '../useStore';

export function useConnectionWatch() {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    // Left on, netinfo would poll a third party's address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      dispatch(connectionChanged({ online: isConnected === true }));
    });
  }, [dispatch]);
}

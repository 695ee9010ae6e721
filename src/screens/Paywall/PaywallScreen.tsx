import { useEffect } from 'react';
import { Notice } from '../../components/Notice/Notice';
import { useServices } from '../../hooks/useServices';
import { useStoreDispatch } from '../../hooks/useStore';
import { usageNoted } from '../../redux/listeners/followUsage';
import type { ParentScreenProps } from '../../types/routes';
import { ProPage } from './components/ProPage';
import { Shop } from './components/Shop';

export function PaywallScreen({
  navigation,
  route,
}: ParentScreenProps<'Paywall'>) {
  const dispatch = useStoreDispatch();
  const { billing } = useServices();
  useEffect(() => {
    dispatch(usageNoted({ name: 'paywall_opened', props: {} }));
  }, [dispatch]);

  return billing ? (
    <Shop
      billing={billing}
      checked={route.params.checked}
      onBack={navigation.goBack}
      onPro={() => navigation.isFocused() && navigation.popToTop()}
    />
  ) : (
    <ProPage onBack={navigation.goBack}>
      <Notice testID="no-store">
        Purchases are not available in this version of Tuckaphone.
      </Notice>
    </ProPage>
  );
}

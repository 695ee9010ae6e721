import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { RowGroup } from '../../../components/Rows/RowGroup';
import { LinkRow } from '../../../components/Rows/Rows';
import { useStoreErrands } from '../../../hooks/useBilling';
import { useServices } from '../../../hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { visitSystemPage } from '../../../redux/thunks/trips';
import { longestMinutes } from '../../../rules/duration';
import type { BillingService } from '../../../services/BillingService';
import { STORE_WORDS, WAITING_FOR_STORE } from '../../Paywall/storeWords';

export function PlanRows({ onPaywall }: { onPaywall(): void }) {
  const dispatch = useStoreDispatch();
  const { billing } = useServices();
  const { pro, cached } = useStoreSelector(state => state.entitlement);
  const limit = `Playtime up to ${longestMinutes(true)} minutes`;

  return (
    <RowGroup title="Plan">
      <LinkRow
        testID="open-paywall"
        icon={Sparkles}
        tint="amber"
        label={pro ? 'You have Pro' : 'Get Pro'}
        detail={
          pro && cached.kind === 'lifetime' ? `${limit}, for life` : limit
        }
        onPress={pro ? undefined : onPaywall}
      />
      {cached.kind === 'subscription' && (
        <LinkRow
          testID="manage-subscription"
          icon={CreditCard}
          label="Manage subscription"
          detail="Change or cancel it in the store"
          onPress={() => dispatch(visitSystemPage('subscriptions'))}
        />
      )}
      {billing && <RestoreRow billing={billing} />}
    </RowGroup>
  );
}

function RestoreRow({ billing }: { billing: BillingService }) {
  const { send, busy, outcome } = useStoreErrands(billing);
  return (
    <LinkRow
      testID="settings-restore"
      icon={RotateCcw}
      label="Restore purchase"
      detail={busy ? WAITING_FOR_STORE : outcome && STORE_WORDS[outcome]}
      onPress={() => send('restore')}
    />
  );
}

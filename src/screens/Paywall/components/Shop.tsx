import { useState } from 'react';
import { AppText } from '../../../components/AppText/AppText';
import { PillButton } from '../../../components/Buttons/PillButton';
import { GrownUpCheck } from '../../../components/GrownUpCheck/GrownUpCheck';
import { Notice } from '../../../components/Notice/Notice';
import {
  useProducts,
  useStoreErrands,
  type StoreErrand,
} from '../../../hooks/useBilling';
import type { BillingService } from '../../../services/BillingService';
import { STORE_WORDS, WAITING_FOR_STORE } from '../storeWords';
import { Offers, priceOf } from './Offers';
import { ProPage } from './ProPage';

interface Props {
  billing: BillingService;
  /** The parent has just passed the Grown-up Check. */
  checked: boolean;
  onBack(): void;
  onPro(): void;
}

export function Shop({ billing, checked, onBack, onPro }: Props) {
  const { products, reload } = useProducts(billing);
  const { send, busy, outcome } = useStoreErrands(billing, onPro);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [awaitingCheck, setAwaitingCheck] = useState<StoreErrand | null>(null);
  const chosen =
    products?.find(product => product.id === chosenId) ?? products?.[0];
  const ask = checked ? send : setAwaitingCheck;
  const message = outcome && STORE_WORDS[outcome];

  if (awaitingCheck) {
    return (
      <GrownUpCheck
        onBack={() => setAwaitingCheck(null)}
        onPass={() => {
          setAwaitingCheck(null);
          send(awaitingCheck);
        }}
      />
    );
  }

  return (
    <ProPage
      onBack={onBack}
      footer={
        <>
          {message && <Notice testID="store-message">{message}</Notice>}
          {chosen && (
            <PillButton
              testID="buy"
              label={busy ? WAITING_FOR_STORE : `Buy for ${priceOf(chosen)}`}
              busy={busy}
              disabled={busy}
              onPress={() => ask({ buy: chosen.id })}
            />
          )}
          {products?.length === 0 && (
            <PillButton
              testID="reload-prices"
              label="Try again"
              onPress={reload}
            />
          )}
          <PillButton
            testID="restore"
            look="bare"
            label="Restore purchase"
            disabled={busy}
            onPress={() => ask('restore')}
          />
        </>
      }
    >
      {!products && (
        <AppText role="status" tone="muted" centred>
          Asking the store for prices…
        </AppText>
      )}
      {products?.length === 0 && (
        <Notice testID="no-prices">
          The store did not answer. Check your connection and try again.
        </Notice>
      )}
      {products && chosen && (
        <Offers products={products} chosen={chosen} onChoose={setChosenId} />
      )}
    </ProPage>
  );
}

import { valueOr } from '../../db/record';
import { loadSession } from '../../db/savedSession';
import { NO_ENTITLEMENT } from '../../rules/entitlement';
import { onOtherClock, OPEN_GATE } from '../../rules/gate';
import { FIRST_SETTINGS, mayShareUsage } from '../../rules/settings';
import { monotonicNow } from '../../utils/clock';
import { entitlementJudged } from '../slices/entitlementSlice';
import { triesChanged } from '../slices/gateSlice';
import { restoreFinished } from '../slices/lifecycleSlice';
import { playtimeEvent } from '../slices/playtimeSlice';
import { settingsRestored } from '../slices/settingsSlice';
import type { Thunk } from '../state';
import { refreshLibrary } from './media';
import { verifyEntitlement } from './purchases';

/** Reads what the first screen needs. The media folder and the store are not waited for. */
export const restoreApp =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { records, usage, library }) => {
    const [storedSettings, gate, entitlement, session] = await Promise.all([
      records.settings.read(),
      records.gate.read(),
      records.entitlement.read(),
      loadSession(records),
    ]);
    // Damage may have hidden a parent's "no" to sharing.
    const settings = valueOr(storedSettings, {
      ...FIRST_SETTINGS,
      usageSharingOn: storedSettings.found === 'nothing',
    });
    await usage.open(mayShareUsage(settings));

    dispatch(settingsRestored(settings));
    dispatch(
      triesChanged(
        onOtherClock(valueOr(gate, OPEN_GATE), Date.now(), monotonicNow()),
      ),
    );
    dispatch(entitlementJudged(valueOr(entitlement, NO_ENTITLEMENT)));
    if (session) {
      dispatch(playtimeEvent({ type: 'begin', session }));
    }
    dispatch(
      restoreFinished({
        asleepId: session?.state === 'asleep' ? session.id : null,
      }),
    );

    usage.add({ name: 'app_opened', props: {} });
    dispatch(verifyEntitlement());
    dispatch(refreshLibrary());
    library.sweepTemp();
  };

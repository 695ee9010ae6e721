import {
  createLocalStore,
  type StoreMood,
} from '../../../dev/local/localStore';
import { memoryPhone } from '../../../test/unit/memoryPhone';
import { deferred, settled } from '../../../test/unit/promises';
import '../../../test/unit/storage';
import { NO_ENTITLEMENT } from '../../rules/entitlement';
import type { AppServices } from '../../services/AppServices';
import type { Entitlement } from '../../types/entitlement';
import { makeStore } from '../store';
import { startPlaytime } from './playtime';
import { buyProduct } from './purchases';
import { restoreApp } from './restore';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let mood: StoreMood;
const billing = createLocalStore(() => mood);
const daysPass = (days: number) =>
  jest.setSystemTime(Date.now() + days * 86_400_000);

async function launch(storeMood: StoreMood) {
  mood = storeMood;
  const store = makeStore({
    ...memoryPhone().launch(),
    billing,
  } as AppServices);
  await store.dispatch(restoreApp());
  await settled();
  return { ...store, pro: () => store.getState().entitlement.pro };
}

async function buy(productId: string) {
  const app = await launch('succeed');
  await app.dispatch(buyProduct(billing, productId));
  await settled();
  return app;
}

test('offline, a subscription holds for seven days, and the next good verification brings it back', async () => {
  await buy('pro.monthly');
  daysPass(6);
  expect((await launch('fail')).pro()).toBe(true);
  daysPass(2);
  const lapsed = await launch('fail');
  expect([lapsed.pro(), lapsed.getState().entitlement.cached.isPro]).toEqual([
    false,
    true,
  ]);
  expect((await launch('succeed')).pro()).toBe(true);
});

test('a lifetime purchase needs no store', async () => {
  await buy('pro.lifetime');
  daysPass(400);
  expect((await launch('hang')).pro()).toBe(true);
});

test('a verification that was asked for before a purchase does not undo it', async () => {
  const slow = deferred<Entitlement>();
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(slow.promise);
  const app = await buy('pro.monthly');
  slow.resolve(NO_ENTITLEMENT);
  await settled();
  expect(app.pro()).toBe(true);
});

test('Start applies the limit of that moment, in an app left open past the seven days', async () => {
  const app = await buy('pro.monthly');
  daysPass(8);
  await app.dispatch(startPlaytime(30, true));
  expect(app.getState().playtime.session!.durationSec).toBe(300);
});

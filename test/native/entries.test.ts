/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { PLATFORMS, type OS } from './fakes/platform';
import { launch, type RunningApp } from './launch';

const PLAYTIME_SEC = 300;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startPlaytime(os: OS) {
  const app = await launch(os, () => require('../../index'));
  app.native.LockState.isLocked.mockResolvedValue(true);
  await app.press('welcome-done');
  expect(app.native.ReactNativeKCKeepAwake.held).toBe(false);
  await app.press('start-playtime');
  expect(app.shows('play-home')).toBe(true);
  return app;
}

const charge = ({ view }: RunningApp): number =>
  view.getByTestId('battery').props['aria-valuenow'];

it.each(PLATFORMS)('the release plays through to sleep on %s', async os => {
  const app = await startPlaytime(os);
  await app.activate('mini-app-music');
  await app.activate('pad-0');
  expect(app.speaker.heard).toContain('note_c4');
  expect(app.native.RNHapticFeedback.trigger).toHaveBeenCalled();

  await app.wait(PLAYTIME_SEC - 10);
  expect(app.shows('screen-music')).toBe(true);
  expect(app.native.ReactNativeKCKeepAwake.held).toBe(true);

  await app.wait(20);
  expect(app.shows('sleep-screen')).toBe(true);
  expect(app.native.ReactNativeKCKeepAwake.held).toBe(false);
  expect(app.speaker.players()).toEqual([]);
});

it.each([
  {
    os: 'android',
    cause: 'blur',
    event: 'appStateFocusChange',
    away: false,
    back: true,
  },
  {
    os: 'ios',
    cause: 'inactive',
    event: 'appStateDidChange',
    away: { app_state: 'inactive' },
    back: { app_state: 'active' },
  },
] as const)(
  '$cause pauses the battery on $os',
  async ({ os, event, away, back }) => {
    const app = await startPlaytime(os);
    await app.wait(29);
    await app.emit(event, away);
    await app.wait(60);
    expect(charge(app)).toBe(90);
    await app.emit(event, back);
    await app.wait(30);
    expect(charge(app)).toBe(80);
  },
);

describe("Android's back", () => {
  const exits = ({ native }: RunningApp) =>
    native.DeviceEventManager.invokeDefaultBackPressHandler.mock.calls.length;

  async function expectSwallowedOn(testID: string, app: RunningApp) {
    for (let press = 0; press < 30; press++) {
      await app.emit('hardwareBackPress');
    }
    await app.wait(1);
    expect({ testID, shown: app.shows(testID), exits: exits(app) }).toEqual({
      testID,
      shown: true,
      exits: 0,
    });
  }

  it('does nothing in play, on Sleep, or with the check open over either', async () => {
    const app = await startPlaytime('android');
    await expectSwallowedOn('play-home', app);
    await app.activate('mini-app-music');
    await expectSwallowedOn('screen-music', app);
    await app.activate('exit-corner');
    await expectSwallowedOn('gate', app);
    await app.press('back');
    await expectSwallowedOn('screen-music', app);
    await app.wait(PLAYTIME_SEC);
    await expectSwallowedOn('sleep-screen', app);
    await app.activate('exit-corner');
    await expectSwallowedOn('gate', app);
  });

  it('still leaves the app from Home', async () => {
    const app = await launch('android', () => require('../../index'));
    await app.press('welcome-done');
    await app.emit('hardwareBackPress');
    expect(exits(app)).toBe(1);
  });
});

it.each([
  ['index', []],
  ['dev/native/index', ['billing', 'usageSink']],
])("%s hands in the phone's services and %j", async (entry, standIns) => {
  const app = await launch('ios', () => require(`../../${entry}`));
  const { services } = app.view.UNSAFE_getByType(
    require('../../App').App,
  ).props;
  expect(services).toMatchObject(app.services);
  expect(['billing', 'usageSink'].filter(key => services[key])).toEqual(
    standIns,
  );
  expect(app.shows('welcome-done')).toBe(true);
});

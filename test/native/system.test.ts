import { startPhone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

describe.each(PLATFORMS)('on %s', os => {
  it('the lock is on, off, or unknown when the phone does not say', async () => {
    const { services, native } = startPhone(os);
    native.LockState.isLocked
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('No answer'));
    expect(services.lock.kind).toBe(
      { ios: 'guidedAccess', android: 'appPinning' }[os],
    );
    expect(await services.lock.status()).toBe('on');
    expect(await services.lock.status()).toBe('off');
    expect(await services.lock.status()).toBe('unknown');
  });

  it("a tap is light, and obeys the phone's own haptics setting", () => {
    const { services, native } = startPhone(os);
    services.haptics.gentleTap();
    expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      'impactLight',
      { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
    );
  });

  it('the screen stays awake until the last hold is released', () => {
    const { services, native } = startPhone(os);
    const releaseFirst = services.keepAwake.hold();
    const releaseSecond = services.keepAwake.hold();
    releaseFirst();
    releaseFirst();
    expect(native.ReactNativeKCKeepAwake.held).toBe(true);
    releaseSecond();
    expect(native.ReactNativeKCKeepAwake.held).toBe(false);
  });

  it("the app's settings and the store's subscriptions open", async () => {
    const { services, reactNative } = startPhone(os);
    await services.systemPages.open('appSettings');
    await services.systemPages.open('subscriptions');
    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(reactNative.Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining(
        { ios: 'apps.apple.com', android: 'play.google.com' }[os],
      ),
    );
  });
});

it("the lock's settings are under Security on Android", async () => {
  const { services, reactNative } = startPhone('android');
  await services.systemPages.open('lockSettings');
  expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.SECURITY_SETTINGS',
  );
});

it("the lock's settings are reached by no private link on iOS", async () => {
  const { services, reactNative } = startPhone('ios');
  await services.systemPages.open('lockSettings');
  expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  expect(reactNative.Linking.openURL).not.toHaveBeenCalled();
});

import { createRef } from 'react';
import type { Shutter } from '../../src/services/CameraService';
import { startPhone, type Phone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';
import { nativeView, takesTouches } from './nativeView';

async function mountPreview({ services, testing }: Phone) {
  const shutter = createRef<Shutter>();
  const events = { onReady: jest.fn(), onFailed: jest.fn() };
  const view = await testing.renderAsync(
    <services.camera.Preview ref={shutter} {...events} />,
  );
  return { ...events, shutter, view, preview: nativeView(view, 'PreviewView') };
}

describe.each(PLATFORMS)('the camera on %s', os => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'unasked'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('reads %s as %s, with no prompt', async (status, access) => {
    const { services, cameraHardware } = startPhone(os);
    const { factory } = cameraHardware;
    factory.cameraPermissionStatus = status;
    expect(await services.camera.access()).toBe(access);
    expect(factory.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('says when there is no camera', async () => {
    const { services, cameraHardware } = startPhone(os);
    cameraHardware.devices.cameraDevices = [];
    expect(await services.camera.access()).toBe('noCamera');
  });

  it('resolves after a refused prompt', async () => {
    const { services, cameraHardware } = startPhone(os);
    const { requestCameraPermission } = cameraHardware.factory;
    requestCameraPermission.mockResolvedValue(false);
    await services.camera.ask();
    expect(requestCameraPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    [['front', 'back'], 'back'],
    [['front'], 'front'],
  ])('of %j runs the %s one, only while mounted', async (fitted, position) => {
    const phone = startPhone(os);
    const { devices, session } = phone.cameraHardware;
    devices.cameraDevices = fitted.map(id => ({ id, position: id }));
    const { view } = await mountPreview(phone);
    expect(session.configure.mock.lastCall?.[0]).toMatchObject([
      { input: { position } },
    ]);
    expect(session.running).toBe(true);
    await view.unmountAsync();
    expect(session.running).toBe(false);
  });

  it('is ready once frames arrive, and takes no touches', async () => {
    const { onReady, onFailed, preview } = await mountPreview(startPhone(os));
    expect(onReady).not.toHaveBeenCalled();
    preview.props.onPreviewStarted.f();
    expect(onReady).toHaveBeenCalledTimes(1);
    expect(onFailed).not.toHaveBeenCalled();
    expect(takesTouches(preview)).toBe(false);
  });

  it('takes a 2 megapixel JPEG, with no sound or flash', async () => {
    const phone = startPhone(os);
    const { factory, photoOutput } = phone.cameraHardware;
    const filePath = phone.disk.put(phone.disk.temp, 'photo.jpg');
    photoOutput.capturePhotoToFile.mockResolvedValue({ filePath });
    const { shutter } = await mountPreview(phone);

    expect(await shutter.current?.capture()).toBe(filePath);
    expect(factory.createPhotoOutput.mock.lastCall?.[0]).toMatchObject({
      containerFormat: 'jpeg',
      targetResolution: { width: 1200, height: 1600 },
    });
    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { enableShutterSound: false, flashMode: 'off' },
      {},
    );
  });

  it('turns photos with the phone, without restarting', async () => {
    const phone = startPhone(os);
    const { factory, photoOutput, session, turn } = phone.cameraHardware;
    await mountPreview(phone);
    await phone.testing.act(async () => turn('left'));
    expect(factory.createOrientationManager).toHaveBeenCalledWith('device');
    expect(photoOutput.outputOrientation).toBe('left');
    expect(session.configure).toHaveBeenCalledTimes(1);
  });

  it('fails when the camera cannot be opened', async () => {
    const phone = startPhone(os);
    phone.cameraHardware.session.configure.mockRejectedValueOnce(
      new Error('Camera in use'),
    );
    const { onFailed } = await mountPreview(phone);
    expect(onFailed.mock.calls).toEqual([[]]);
  });

  it('fails when a running camera breaks', async () => {
    const phone = startPhone(os);
    const { onFailed } = await mountPreview(phone);
    const { addOnErrorListener } = phone.cameraHardware.session;
    addOnErrorListener.mock.lastCall?.[0](new Error('Camera disabled'));
    expect(onFailed.mock.calls).toEqual([[]]);
  });
});

import { pathToFileURL } from 'node:url';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { startPhone, type Phone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

function pick({ services, native }: Phone, response: ImagePickerResponse) {
  native.ImagePicker.launchImageLibrary.mockImplementation((_options, done) =>
    done(response),
  );
  return services.picker.pick(1600);
}

describe.each(PLATFORMS)('the picker on %s', os => {
  it('asks for re-encoded photos and any videos, with no library access', async () => {
    const phone = startPhone(os);
    await pick(phone, { didCancel: true });
    expect(
      phone.native.ImagePicker.launchImageLibrary.mock.lastCall?.[0],
    ).toMatchObject({
      mediaType: 'mixed',
      selectionLimit: 0,
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.9,
      includeBase64: false,
      includeExtra: false,
      assetRepresentationMode: { ios: 'current', android: 'auto' }[os],
    });
  });

  it('resolves empty on cancel', async () => {
    expect(await pick(startPhone(os), { didCancel: true })).toEqual([]);
  });

  it('rejects on an error, without its message, which may hold a path', async () => {
    await expect(
      pick(startPhone(os), { errorCode: 'others', errorMessage: '/a/b.mp4' }),
    ).rejects.toThrow(/^The picker failed: others$/);
  });

  it('hands over a file that the folder finds, whatever its name', async () => {
    const phone = startPhone(os);
    const name = 'été #1 + 100%.MOV';
    const file = phone.disk.put(phone.disk.temp, name, '12345');
    const uri = pathToFileURL(file).href;
    expect(
      await pick(phone, { assets: [{ uri, fileName: name, duration: 4 }] }),
    ).toEqual([
      { file, name, type: 'video', extension: 'MOV', durationSec: 4 },
    ]);
    expect(await phone.services.folder.sizeOfTemp(file)).toBe(5);
  });
});

it("reads iOS's batch, with originals that did not download", async () => {
  const picked = await pick(startPhone('ios'), {
    assets: [
      { uri: 'file:///t/A.jpg', fileName: 'IMG_1.heic', type: 'image/jpg' },
      {
        uri: 'file:///t/B.mov',
        fileName: 'IMG_2.mov',
        type: 'video/quicktime',
        duration: 180.4,
      },
      { uri: 'file:///t/C.mov', fileName: 'IMG_3', duration: NaN },
      { uri: 'file:///t/D.jpg', type: 'image/jpg', width: 0, height: 0 },
    ],
  });
  expect(picked).toEqual([
    { file: '/t/A.jpg', name: 'IMG_1.heic', type: 'photo' },
    {
      file: '/t/B.mov',
      name: 'IMG_2.mov',
      type: 'video',
      extension: 'mov',
      durationSec: 180.4,
    },
    { file: '/t/C.mov', name: 'IMG_3', type: 'video', extension: 'mov' },
    { file: '/t/D.jpg', name: '', type: 'photo' },
  ]);
});

it("does not take Android's 0 seconds for a length", async () => {
  const asset = {
    uri: 'file:///cache/rn_image_picker_lib_temp_1.mp4',
    fileName: 'Beach day',
    type: 'video/mp4',
  };
  const picked = await pick(startPhone('android'), {
    assets: [0, 180].map(duration => ({ ...asset, duration })),
  });
  expect(picked).toMatchObject([
    { type: 'video', extension: 'mp4', durationSec: undefined },
    { type: 'video', extension: 'mp4', durationSec: 180 },
  ]);
});

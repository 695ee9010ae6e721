import { startPhone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

/** Skia's Jest build has no video, so its one native call is replaced. */
function openAs(open: () => object) {
  const { Skia } = require('@shopify/react-native-skia');
  return jest.spyOn(Skia, 'Video').mockImplementation(open);
}

describe.each(PLATFORMS)('video stills on %s', os => {
  it('addresses the video as the platform wants, and gives a temp file', async () => {
    const { services, native, disk } = startPhone(os);
    const frame = disk.put(disk.caches, 'thumbnails/thumb-1', 'jpeg');
    native.CreateThumbnail.create.mockResolvedValue({
      path: { ios: frame, android: `file://${frame}` }[os],
    });
    const uri = services.folder.uriOf('clip.mp4');

    const file = await services.stills.frameAt(uri, 0.0334);

    expect(await services.folder.sizeOfTemp(file)).toBe(4);
    expect(native.CreateThumbnail.create).toHaveBeenCalledWith(
      expect.objectContaining({
        url: { ios: `${disk.documents}/media/clip.mp4`, android: uri }[os],
        timeStamp: 33,
      }),
    );
  });

  it('rejects a video that does not decode', async () => {
    const { services, native } = startPhone(os);
    native.CreateThumbnail.create.mockRejectedValue(new Error('Cannot Open'));
    await expect(services.stills.frameAt('file:///a.mp4', 0)).rejects.toThrow(
      'Cannot Open',
    );
  });

  it('probes a length in seconds, and lets the video go', async () => {
    const { services } = startPhone(os);
    const dispose = jest.fn();
    const open = openAs(() => ({ duration: () => 100, dispose }));
    expect(await services.stills.probeDuration('file:///a.mp4')).toBe(0.1);
    expect(open).toHaveBeenCalledWith('file:///a.mp4');
    expect(dispose).toHaveBeenCalled();
  });

  it.each([0, -1, NaN])('rejects a length of %d', async milliseconds => {
    const { services } = startPhone(os);
    openAs(() => ({ duration: () => milliseconds, dispose() {} }));
    await expect(
      services.stills.probeDuration('file:///a.webm'),
    ).rejects.toThrow('does not state its length');
  });

  it('rejects when opening the video throws', async () => {
    const { services } = startPhone(os);
    openAs(() => {
      throw new Error('No video track found');
    });
    await expect(
      services.stills.probeDuration('file:///a.mp4'),
    ).rejects.toThrow('No video track');
  });
});

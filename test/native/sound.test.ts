import type { SoundName } from '../../src/constants/sounds';
import { startPhone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

describe.each(PLATFORMS)('sound on %s', os => {
  it('loads in silence, and shares the speaker with other apps', async () => {
    const { services, speaker } = startPhone(os);
    await services.sound.load('ring');
    expect(speaker.players()).toMatchObject([{ name: 'ring', playing: false }]);
    expect(speaker.module.setCategory).toHaveBeenCalledWith('Playback', true);
  });

  it('starts again on every one of a burst of taps', async () => {
    const { services, speaker } = startPhone(os);
    const note = await services.sound.load('note_c4');
    for (let tap = 0; tap < 20; tap++) {
      note.play({ loop: false });
    }
    expect(speaker.heard).toEqual(Array(20).fill('note_c4'));
  });

  it('plays one note on two players at once', async () => {
    const { services, speaker } = startPhone(os);
    (await services.sound.load('note_c4')).play({ loop: false });
    (await services.sound.load('note_c4')).play({ loop: false });
    expect(speaker.players().map(each => each.playing)).toEqual([true, true]);
  });

  it('loops only while asked to', async () => {
    const { services, speaker } = startPhone(os);
    const ring = await services.sound.load('ring');
    ring.play({ loop: true });
    expect(speaker.players()).toMatchObject([{ looping: true }]);
    ring.play({ loop: false });
    expect(speaker.players()).toMatchObject([{ looping: false }]);
  });

  it('stays silent once released', async () => {
    const { services, speaker } = startPhone(os);
    const ring = await services.sound.load('ring');
    ring.play({ loop: true });
    ring.release();
    ring.play({ loop: true });
    ring.release();
    await Promise.resolve();
    expect(speaker.players()).toEqual([]);
    expect(speaker.heard).toEqual(['ring']);
  });

  it('rejects a sound that is not in the app', async () => {
    const { services } = startPhone(os);
    await expect(services.sound.load('absent' as SoundName)).rejects.toThrow(
      'absent did not load',
    );
  });
});

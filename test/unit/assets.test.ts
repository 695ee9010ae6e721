import { readdirSync, statSync } from 'node:fs';
import { SOUND_NAMES } from '../../src/constants/sounds';
import { FONT } from '../../src/constants/typography';

test('sounds, pictures and fonts total at most 4 MB', () => {
  const bytes = readdirSync('src/assets', { recursive: true })
    .map(name => statSync(`src/assets/${name}`))
    .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
  expect(bytes).toBeLessThanOrEqual(4_000_000);
});

test.each([
  ['sounds', SOUND_NAMES, 'm4a'],
  ['fonts', Object.values(FONT), 'ttf'],
])(
  'the %s that ship are the ones that the code names',
  (folder, names, extension) => {
    expect(readdirSync(`src/assets/${folder}`).sort()).toEqual(
      names.map(name => `${name}.${extension}`).sort(),
    );
  },
);

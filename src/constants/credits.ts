export type Credit = {
  readonly what: string;
  readonly source: string;
  readonly author: string;
  readonly licence: string;
};

const CC0 = 'CC0 1.0';
const CC_BY = 'CC BY 3.0 (creativecommons.org/licenses/by/3.0)';
const CC_BY_SA = 'CC BY-SA 3.0 (creativecommons.org/licenses/by-sa/3.0)';

/** The notices that these licences ask us to keep are in `assets/licences`. */
export const CREDITS: readonly Credit[] = [
  {
    what: 'Typeface',
    source: 'Fredoka',
    author: 'The Fredoka Project Authors',
    licence: 'SIL Open Font License 1.1',
  },
  {
    what: 'Pictures (recoloured)',
    source: 'Fluent Emoji Flat',
    author: 'Microsoft Corporation',
    licence: 'MIT',
  },
  {
    what: 'Icons',
    source: 'Lucide, derived in part from Feather',
    author: 'Lucide Icons and Contributors; Cole Bemis',
    licence: 'ISC; MIT for Feather',
  },
  {
    what: 'Synthetic voice (pace and pitch changed)',
    source: 'CMU ARCTIC SLT voice for Festival',
    author:
      'Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology',
    licence: 'Festival voice licences and BSD 3-Clause',
  },
  {
    what: 'Sheep sound (trimmed and levelled)',
    source: '“Corner of a sheep field in summer”, from OpenSFX',
    author: 'David R Barnes, edited by Wuzzy',
    licence: CC0,
  },
  {
    what: 'Cow sound (trimmed and levelled)',
    source: '“Cow - Moan 2 - 96kHz.wav”, from OpenSFX',
    author: 'Jarred Gib, edited by Wuzzy',
    licence: CC0,
  },
  {
    what: 'Horse sound (trimmed and levelled)',
    source: '“20060419.horse.neigh.wav”, from OpenSFX',
    author: 'dobroide, edited by Wuzzy',
    licence: CC_BY,
  },
  {
    what: 'Bird sound (trimmed and levelled)',
    source: '“Bird Noise - 1.wav”, from OpenSFX',
    author: 'SpaceJoe, edited by Wuzzy',
    licence: CC0,
  },
  {
    what: 'Dog sound (trimmed, levelled and repeated)',
    source: '“Dog Bark”, from the Fluid R3 GS SoundFont',
    author: 'Frank Wen, Toby Smithe and contributors',
    licence: 'MIT',
  },
  {
    what: 'Cat, duck, owl and rooster sounds (trimmed, levelled, some repeated)',
    source: 'Scratch 1.4 sound library',
    author: 'Massachusetts Institute of Technology',
    licence: `${CC_BY_SA}, as are our edits`,
  },
];

/** A pastel fill, with a darker ink of the same hue to write on it. */
interface Tint {
  fill: string;
  ink: string;
}

export type TintName = 'violet' | 'green' | 'amber' | 'red' | 'blue';

/** The colours of a parent screen. */
export interface Palette {
  page: string;
  card: string;
  hero: string;
  heroVeil: string;
  onHero: string;
  onHeroMuted: string;
  accent: string;
  onAccent: string;
  ink: string;
  muted: string;
  line: string;
  switchOff: string;
  knob: string;
  scrim: string;
  shadow: string;
  tints: Record<TintName, Tint>;
}

export const DAY: Palette = {
  page: '#FBF6EC',
  card: '#FFFFFF',
  hero: '#514A9D',
  heroVeil: 'rgba(255, 255, 255, 0.12)',
  onHero: '#FFFFFF',
  onHeroMuted: '#E9E6FF',
  accent: '#514A9D',
  onAccent: '#FFFFFF',
  ink: '#29254A',
  muted: '#625D7D',
  line: '#E7E1D6',
  switchOff: '#8F8AA5',
  knob: '#FFFFFF',
  scrim: '#000000',
  shadow: 'rgba(41, 37, 74, 0.1)',
  tints: {
    violet: { fill: '#E9E6FB', ink: '#473F94' },
    green: { fill: '#DDF0E0', ink: '#245F3B' },
    amber: { fill: '#FCEBC6', ink: '#74490A' },
    red: { fill: '#FBE1DD', ink: '#A32F27' },
    blue: { fill: '#DCECF8', ink: '#1F5680' },
  },
};

export const NIGHT: Palette = {
  ...DAY,
  page: '#17152A',
  card: '#242140',
  hero: '#38337A',
  accent: '#B8B1F7',
  onAccent: '#1D1945',
  ink: '#F4F0E8',
  muted: '#B5B0CE',
  line: '#39355C',
  switchOff: '#716C93',
  shadow: 'rgba(0, 0, 0, 0.3)',
  tints: {
    violet: { fill: '#37326A', ink: '#D3CEFF' },
    green: { fill: '#21402F', ink: '#A9E2BB' },
    amber: { fill: '#473615', ink: '#F6D595' },
    red: { fill: '#4D2528', ink: '#FFB3AB' },
    blue: { fill: '#203A54', ink: '#AED6F7' },
  },
};

/** For the Grown-up Check over Sleep, in a dark room. */
export const DIM: Palette = {
  ...NIGHT,
  page: '#000000',
  card: '#14131C',
  accent: '#8780BD',
  onAccent: '#000000',
  ink: '#9C98B0',
  muted: '#85819A',
  line: '#2A2838',
  tints: { ...NIGHT.tints, amber: { fill: '#1C160A', ink: '#A8925F' } },
};

/** Child screens keep these in light and dark. */
export const TOY = {
  ground: '#FBF6EC',
  paper: '#FFFFFF',
  well: '#EFE8DA',
  ink: '#514A9D',
  faint: '#B9B2C4',
  screen: '#242140',
  black: '#000000',
  moon: '#FBE0A0',
};

export const HUES = {
  red: { pastel: '#F9D9D3', full: '#DE5B52', ink: '#8F2C26' },
  orange: { pastel: '#FCE1C6', full: '#F09A4B', ink: '#86480F' },
  yellow: { pastel: '#FAEEBE', full: '#F3D256', ink: '#6F5606' },
  green: { pastel: '#D8EDD3', full: '#6DB878', ink: '#245F3B' },
  blue: { pastel: '#D4E7F7', full: '#5C9EDB', ink: '#1F5680' },
  purple: { pastel: '#E2DCF8', full: '#9779D1', ink: '#473F94' },
  pink: { pastel: '#FADCE9', full: '#F09CC0', ink: '#8C2F5A' },
  brown: { pastel: '#EBDDCE', full: '#9A6C4B', ink: '#573821' },
};

export type HueName = keyof typeof HUES;
export const HUE_NAMES = Object.keys(HUES) as HueName[];

export const BATTERY_COLOURS = {
  green: HUES.green.full,
  amber: '#F0AE3C',
  red: HUES.red.full,
};

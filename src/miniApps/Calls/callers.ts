export const CALLERS = [
  { name: 'bear', hue: 'yellow' },
  { name: 'rabbit', hue: 'green' },
  { name: 'fox', hue: 'blue' },
  { name: 'panda', hue: 'pink' },
] as const;

export type Caller = (typeof CALLERS)[number];

export const disc = (size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

export const tile = (size: number, backgroundColor: string) => ({
  ...disc(size, backgroundColor),
  borderRadius: size * 0.24,
});

export const CENTRED = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;

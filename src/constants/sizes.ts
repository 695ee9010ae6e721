export const PAGE = { gutter: 20, sectionGap: 28, widest: 560 };

export const TOY_SIZE = {
  /** A child's main controls. */
  main: 96,
  /** No child control is smaller. */
  least: 64,
  gap: 8,
  /** Kept empty along the bottom, where wrists rest. */
  wristRest: 24,
};

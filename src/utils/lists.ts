export const range = (length: number) =>
  Array.from({ length }, (_, index) => index);

/** The item at `index` of a list that is not empty, starting over at its end. */
export const cycle = <T>(items: readonly T[], index: number) =>
  items[index % items.length] as T;

import * as v from '@badrap/valita';

export const oneOf = <const Word extends string>(
  words: readonly Word[],
): v.Type<Word> => v.union(...words.map(word => v.literal(word)));

export const between = (least: number, most: number) =>
  v.number().assert(value => value >= least && value <= most);

/** Throws if the value does not fit, and drops any field that the schema does not list. */
export const conform = <T>(schema: v.Type<T>, value: unknown) =>
  schema.parse(value, { mode: 'strip' });

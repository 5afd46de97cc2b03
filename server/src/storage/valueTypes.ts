const INT8 = 20;
const NUMERIC = 1700;

/** Counts and byte sums stay far below 2^53, so both drivers give them as numbers. */
export const VALUE_PARSERS: Record<number, (text: string) => number> = {
  [INT8]: Number,
  [NUMERIC]: Number,
};

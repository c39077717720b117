const USUAL_SIZE = 16;
/** The share of a cell's width up to which two digits still stand clear of their neighbours. */
const LARGEST_SHARE = 0.55;

/** Seven columns cannot wrap, so a numeral follows the user's text size only as far as its cell allows. */
export function numeralSize(cellWidth: number, textScale: number): number {
  return Math.min(USUAL_SIZE * textScale, cellWidth * LARGEST_SHARE);
}

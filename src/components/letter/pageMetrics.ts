/** The measures that the editor and the finished page share, in multiples of the text size. */
export const PAGE = {
  leading: 1.62,
  heading: 1.45,
  subheading: 1.18,
  bullet: 0.3,
  /** The room for a bullet or a number, and then the gap before the text. */
  marker: 1.2,
  markerGap: 0.5,
} as const;

export const PAGE_MARGIN = 26;

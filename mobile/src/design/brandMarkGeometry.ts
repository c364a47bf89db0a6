/** A "C" that ends in two beats. The component and the script for the app icons both draw it. */
export const BRAND_MARK = {
  viewBox: '3 5 90 90',
  arcPath: 'M29.07 23.21A34 34 0 1 0 74.04 74.04',
  strokeWidth: 20,
  innerDot: { cx: 52.96, cy: 16.13, r: 10 },
  endDot: { cx: 75.27, cy: 27.25, r: 10 },
  endDotColor: '#FFB84D',
} as const;

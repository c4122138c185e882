/** The mark on a 40 × 40 grid, shared by the app and its native icons. */
export const BRAND_MARK = {
  strokeWidth: 4.4,
  linePath: 'M8,29 L16,21 L21,25 L31,12',
  dotPath: 'M27.3,12 a3.7,3.7 0 1,0 7.4,0 a3.7,3.7 0 1,0 -7.4,0 Z',
  roundedSquarePath:
    'M11,0 H29 A11,11 0 0,1 40,11 V29 A11,11 0 0,1 29,40 H11 A11,11 0 0,1 0,29 V11 A11,11 0 0,1 11,0 Z',
} as const;

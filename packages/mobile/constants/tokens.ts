export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };
export type Space = keyof typeof space;

export const radius = { tag: 6, field: 10, card: 12, button: 14, sheet: 20, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const contentWidth = { narrow: 480, reading: 760, board: 1100, full: '100%' } as const;
export type ContentWidth = keyof typeof contentWidth;

/** From this window width the tab bar is a side rail. */
export const RAIL_BREAKPOINT = 768;

export const motionMs = { fast: 150, normal: 250, slow: 400 };

export const DISPLAY_FONT = 'Inter_700Bold';

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  numeral: { fontSize: 24, lineHeight: 30, fontFamily: DISPLAY_FONT },
  numeralLarge: { fontSize: 56, lineHeight: 68, fontFamily: DISPLAY_FONT },
  numeralHuge: { fontSize: 112, lineHeight: 132, fontFamily: DISPLAY_FONT },
} as const;
export type TextVariant = keyof typeof typography;

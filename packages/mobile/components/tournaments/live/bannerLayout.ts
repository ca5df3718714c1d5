import { space } from '../../../constants/tokens';

export const BANNER_MARGINS = { marginHorizontal: space.lg, marginTop: space.md };

/** A banner does not scroll, so larger text would leave no room for the tab below it. */
export const BANNER_MAX_FONT_SCALE = 1.4;

import type { WidgetHost } from './widgetContent';

/** A browser has no widgets. Phones resolve `widgetHost.ios.ts` or `widgetHost.android.ts`. */
export const widgetHost: WidgetHost | null = null;

import type { ImageProps } from '@expo/ui/swift-ui';
import type { IconName } from '../components/ui';
import type { Tone } from '../constants/palettes';

export interface WidgetIcon {
  icon: IconName;
  symbol: NonNullable<ImageProps['systemName']>;
}

/** An absent text is `''`: iOS stores the content in a property list, which cannot hold null. */
export interface SummaryContent extends WidgetIcon {
  heading: string;
  value: string;
  unit: string;
  detail: string;
  badge: string;
  badgeTone: Tone;
  url: string;
}

export interface ActionContent extends WidgetIcon {
  label: string;
  url: string;
}

export interface GridContent {
  rows: ActionContent[][];
}

/** Sorted by `timestamp`. Each entry is shown from its `timestamp` until the next entry's. */
export type Timeline<Content> = { timestamp: number; content: Content }[];

export interface WidgetTimelines {
  NextEvent: Timeline<SummaryContent>;
  QuickActions: Timeline<GridContent>;
  Restring: Timeline<SummaryContent>;
  MonthMatches: Timeline<SummaryContent>;
}

export type WidgetName = keyof WidgetTimelines;

export interface WidgetHost {
  /** Replaces the content of every widget. */
  setTimelines(timelines: WidgetTimelines): void;
}

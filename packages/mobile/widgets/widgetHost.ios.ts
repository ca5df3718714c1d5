import { createWidget, type Widget } from 'expo-widgets';
import { palettes } from '../constants/palettes';
import { GridLayout, SummaryLayout, type LayoutProps } from './iosLayouts';
import type { Timeline, WidgetHost } from './widgetContent';

const nextEventWidget = createWidget('NextEvent', SummaryLayout);
const quickActionsWidget = createWidget('QuickActions', GridLayout);
const restringWidget = createWidget('Restring', SummaryLayout);
const monthMatchesWidget = createWidget('MonthMatches', SummaryLayout);

function setTimeline<Content>(
  widget: Widget<LayoutProps<Content>>,
  timeline: Timeline<Content>,
): void {
  widget.updateTimeline(
    timeline.map(({ timestamp, content }) => ({
      date: new Date(timestamp),
      props: { content, palettes },
    })),
  );
}

export const widgetHost: WidgetHost = {
  setTimelines(timelines) {
    setTimeline(nextEventWidget, timelines.NextEvent);
    setTimeline(quickActionsWidget, timelines.QuickActions);
    setTimeline(restringWidget, timelines.Restring);
    setTimeline(monthMatchesWidget, timelines.MonthMatches);
  },
};
